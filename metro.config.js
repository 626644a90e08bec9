const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // NativeWind defaults to 14 on a phone. 16 makes one spacing unit 4 dp, as in a browser.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
