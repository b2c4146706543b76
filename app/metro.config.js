const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

// Expo's defaults with Sentry's source-map ids, and without its session replay for browsers.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

module.exports = withNativeWind(config, {
  input: './global.css',
  // NativeWind's native default is 14, which would shrink the 4-point spacing grid.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
