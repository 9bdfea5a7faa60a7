const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const UNWATCHED_DIRECTORIES = [
  '.cache',
  'dist',
  'screenshots',
  'server',
  'test-results',
];

const escapeRegExp = text => text.replace(/[^\w/]/g, '\\$&');
const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...UNWATCHED_DIRECTORIES.map(
        name =>
          new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`),
      ),
    ].flat(),
  },
});
