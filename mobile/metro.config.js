const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// Expo's tree shaking, for production bundles. Gradle, Xcode and `expo export` all load this file.
process.env.EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH = '1';
process.env.EXPO_UNSTABLE_TREE_SHAKING = '1';

// `expo export` compiles as plugins/with-stripped-bytecode.ts makes Gradle and Xcode compile.
process.env.REACT_NATIVE_OVERRIDE_HERMES_DIR = path.join(__dirname, 'hermes');

module.exports = getDefaultConfig(__dirname);
