const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// A module is evaluated at its first use, so the launch skips other screens' libraries.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, {
  input: "./global.css",
  // NativeWind's native default is 14, which would shrink every touch target.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
