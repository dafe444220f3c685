const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship only ES modules or untranspiled source. */
const UNTRANSPILED_PACKAGES = [
  '@exodus/bytes',
  '@neaps/tide-predictor',
  'htmlparser2',
  'entities',
  'domelementtype',
  'domhandler',
  'domutils',
  'dom-serializer',
  'p-limit',
  'pbf',
  'yocto-queue',
];

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Its only export condition is "import", which Jest's CommonJS resolution does not match.
    '^@neaps/tide-predictor$': '<rootDir>/../node_modules/@neaps/tide-predictor/dist/index.js',
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
  ),
};

/** Passes `caller` to babel-preset-expo, as Metro does for a phone build. */
function createBabelTransform(caller) {
  return [
    'babel-jest',
    { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', ...caller } },
  ];
}

function createPhoneProject(platform, directories) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`),
    // The first matching pattern applies.
    transform: {
      '/node_modules/.+\\.[jt]sx?$': createBabelTransform({ platform, isNodeModule: true }),
      '/mobile/src/.+\\.tsx?$': createBabelTransform({ platform, supportsReactCompiler: true }),
      '\\.[jt]sx?$': createBabelTransform({ platform }),
    },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  // The first screen test of a file transpiles the whole app.
  testTimeout: 180_000,
  // The default leaves one core unused, which doubles the run time on two cores.
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/project-sequencer.js',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      transform: { '\\.[jt]sx?$': createBabelTransform({}) },
      testMatch: ['<rootDir>/test/{api,cache,data,domain,lib,queries}/**/*.test.ts'],
    },
    createPhoneProject('ios', ['components', 'device', 'hooks', 'platform', 'screens']),
    createPhoneProject('android', ['device', 'platform']),
  ],
};
