const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const IMPORTED_DIRECTORIES = ['../src', '../test/fakes', '../../node_modules'];

const config = getDefaultConfig(__dirname);

config.watchFolders = [
  ...config.watchFolders,
  ...IMPORTED_DIRECTORIES.map((directory) => path.resolve(__dirname, directory)),
];

// An export inlines EXPO_PUBLIC_ values, which Metro's cache key does not otherwise include.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = config;
