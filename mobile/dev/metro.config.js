const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const IMPORTED_DIRECTORIES = ['../src', '../assets', '../test/fakes', '../../node_modules'];

const config = getDefaultConfig(__dirname);

config.watchFolders = [
  ...config.watchFolders,
  ...IMPORTED_DIRECTORIES.map((directory) => path.resolve(__dirname, directory)),
];

module.exports = config;
