const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** For each directory of mobile/src, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'stores', 'services', 'domain', 'lib', 'constants'],
  components: ['hooks', 'queries', 'stores', 'services', 'domain', 'lib', 'constants', 'locales'],
  hooks: ['queries', 'stores', 'services', 'domain', 'lib', 'constants', 'locales'],
  queries: ['stores', 'services', 'domain', 'lib'],
  stores: ['services', 'domain', 'lib', 'constants', 'locales'],
  api: ['services', 'domain', 'lib', 'constants'],
  device: ['services', 'domain', 'lib', 'constants'],
  services: ['domain'],
  lib: ['domain', 'constants', 'locales'],
  constants: ['domain'],
  locales: ['domain'],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `mobile/src/${layer}`,
  from: 'mobile/src',
  except: [layer, ...allowedLayers],
  message: `${layer}/ may import only: ${[layer, ...allowedLayers].join(', ')}.`,
}));

const PRODUCTION_FILES = ['mobile/index.tsx', 'mobile/src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/test-results', 'mobile/{android,ios}', 'server']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc reports these, and each rule parses every imported module again.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement it. Use [...array].sort().' },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: { 'no-restricted-globals': ['error', { name: 'it', message: 'Use test.' }] },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            {
              target: ['mobile/index.tsx', 'mobile/src'],
              from: ['mobile/dev', 'mobile/e2e', 'mobile/test'],
              message: 'Production code must not import development or test code.',
            },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name=/^(Pressable|Touchable.+)$/]' +
            ':not(:has(> JSXAttribute[name.name=/^(role|accessibilityRole|accessible)$/]))' +
            ':not(:has(> JSXSpreadAttribute))',
          message: 'A pressable element requires accessibilityRole, or accessible={false}.',
        },
        {
          selector: String.raw`Literal[regex.pattern=/\[(\^|\\s\\S)\][*+]\?/]`,
          message: 'Hermes scans to the end of the input for each lazy loop over any character.',
        },
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'Production code has no web branch. Inject a stand-in from mobile/dev.',
        },
        {
          selector: "ImportDeclaration[source.value='@hookform/resolvers/zod']",
          message: 'It bundles zod and react-hook-form twice. Use createResolver from lib/forms.',
        },
        {
          selector:
            "ImportDeclaration[source.value='zod'] > " +
            ":matches(ImportDefaultSpecifier, ImportSpecifier[imported.name='z'])",
          message: "It bundles all of zod's locales. Use `import * as z from 'zod'`.",
        },
      ],
    },
  },
  {
    files: ['mobile/src/queries/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|zustand$|@tanstack/react)', message: 'queries/ has no React.' },
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|axios|zustand)', message: 'domain/ has no React and no I/O.' },
          ],
        },
      ],
    },
  },
  {
    // The root `npm ci` does not install this script's packages.
    files: ['scripts/tide-gauges/*.mjs'],
    rules: { 'import/no-unresolved': 'off' },
  },
]);
