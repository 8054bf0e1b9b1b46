const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "nativewind",
  "standard-navigation",
  "lucide-react-native",
  "react-redux",
  "@reduxjs/toolkit",
  "immer",
  "get-east-asian-width",
  "osc-min",
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/**/*.test.js"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
    ],
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/test/setup/native-modules.js",
      "<rootDir>/test/setup/ui-libraries.js",
    ],
  };
}

module.exports = {
  projects: [createProject("android"), createProject("ios")],
  // The first render of the routes transpiles every library on a cold cache.
  testTimeout: 120_000,
};
