const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // NativeWind's native default is 14, which would shrink the 4-point spacing grid.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
