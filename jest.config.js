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

// The suites that reach platform code. Every other suite runs only on the Android preset.
const IOS_SUITES = [
  "acceptance/*",
  "platform/*",
  "services/!(logger|clock|keep-awake|speech)",
];

function createProject(platform, suites) {
  const scriptPattern = "\\.[jt]sx?$";
  const [transformer, { caller }] = require(`jest-expo/${platform}/jest-preset`)
    .transform[scriptPattern];
  // Metro sets this flag from `experiments.reactCompiler`.
  const scriptTransform = [
    transformer,
    { caller: { ...caller, supportsReactCompiler: true } },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: suites.map((suite) => `<rootDir>/test/${suite}.test.js`),
    resolver: "react-native-worklets/jest/resolver.js",
    transform: { [scriptPattern]: scriptTransform, "\\.mjs$": scriptTransform },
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
  projects: [
    createProject("android", ["**/*"]),
    createProject("ios", IOS_SUITES),
  ],
  // The first render of the routes transpiles every library on a cold cache.
  testTimeout: 120_000,
};
