const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const UNWATCHED_DIRECTORIES = [
  '.cache',
  'dist',
  'screenshots',
  'server',
  'test-results',
];

const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';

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
    // react-native-paper imports the entry point that bundles the font, which the native projects already hold.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        context,
        moduleName === ICON_PACKAGE ? `${ICON_PACKAGE}/static` : moduleName,
        platform,
      ),
  },
});
