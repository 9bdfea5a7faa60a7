// Each platform links only its own push channel: Firebase on Android, APNs on iOS.
module.exports = {
  dependencies: {
    '@react-native-firebase/app': {platforms: {ios: null}},
    '@react-native-firebase/messaging': {platforms: {ios: null}},
    '@react-native-community/push-notification-ios': {
      platforms: {android: null},
    },
  },
};
