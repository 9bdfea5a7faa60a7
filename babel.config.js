module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  // Keeps the react-native-paper components that the app does not use out of release bundles.
  env: {production: {plugins: ['react-native-paper/babel']}},
};
