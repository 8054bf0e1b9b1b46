const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: "./global.css",
  // NativeWind's native default is 14, which would shrink every touch target.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
