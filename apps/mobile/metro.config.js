const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug id with which Sentry finds a bundle's source map.
module.exports = getSentryExpoConfig(__dirname);
