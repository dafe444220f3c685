const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship only ES modules or untranspiled source. */
const UNTRANSPILED_PACKAGES = [
  '@exodus/bytes',
  'htmlparser2',
  'entities',
  'domelementtype',
  'domhandler',
  'domutils',
  'dom-serializer',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
  ),
};

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['<rootDir>/test/{components,device,hooks,screens,stores}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  // The first screen test of a file transpiles the whole app.
  testTimeout: 180_000,
  // The default leaves one core unused, which doubles the run time on two cores.
  maxWorkers: '100%',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{api,cache,data,domain,fakes,lib}/**/*.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
