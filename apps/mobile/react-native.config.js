module.exports = {
  dependencies: {
    // Only Android's calls use it. On iOS it would replace expo-notifications as the notification center's delegate.
    'react-native-notify-kit': { platforms: { ios: null } },
  },
};
