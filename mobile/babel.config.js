const exposeUnusedExports = require('./babel/expose-unused-exports');

/** The plugin renames local bindings and drops a namespace's `this`, so each package is opt-in. */
const REWRITTEN_PATH = /\/(mobile\/src|node_modules\/(fflate|geolib|react-native-svg|zod))\//;

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      test: (filePath = '') => REWRITTEN_PATH.test(filePath.replaceAll('\\', '/')),
      env: { production: { plugins: [exposeUnusedExports] } },
    },
  ],
};
