const path = require('node:path');

const exposeUnusedExports = require('./babel/expose-unused-exports');

/** The plugin renames local bindings and drops a namespace's `this`, so each package is opt-in. */
const REWRITTEN_PATH = /^src\/|(^|\/)node_modules\/(fflate|geolib|react-native-svg|zod)\//;

function isRewritten(filePath = '') {
  return REWRITTEN_PATH.test(path.relative(__dirname, filePath).replaceAll('\\', '/'));
}

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      test: isRewritten,
      env: { production: { plugins: [exposeUnusedExports] } },
    },
  ],
};
