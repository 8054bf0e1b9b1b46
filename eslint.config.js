const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const TOOLING_IMPORTS = {
  group: ["**/dev/**", "**/test/**", "**/e2e/**", "**/bench/**"],
  message: "Product code must not import development or test code.",
};

const ICON_BARREL_IMPORT = {
  regex: "^lucide-react-native$",
  message: "Import lucide-react-native/icons/<name>: the barrel adds 1.9 MB.",
};

const DEVICE_IMPORTS = {
  group: [
    "**/services/*",
    "@react-native-async-storage/async-storage",
    "@react-native-community/netinfo",
    "expo/fetch",
    "expo-brightness",
    "expo-clipboard",
    "expo-haptics",
    "expo-keep-awake",
    "expo-localization",
    "expo-sharing",
    "expo-speech-recognition",
    "react-native-background-actions",
    "react-native-udp",
  ],
  message: "Use device capabilities through the services object.",
};

const FRAMEWORK_IMPORTS = {
  group: ["react", "react-*", "expo", "expo-*", "@reduxjs/*", "**/redux/**"],
  message: "Domain modules must not import React, Redux or a native module.",
};

function restrictImports(files, extraPatterns) {
  const patterns = [TOOLING_IMPORTS, ICON_BARREL_IMPORT, ...extraPatterns];
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

const APIS_MISSING_FROM_HERMES = [
  { object: "Intl", property: "DisplayNames" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "Locale" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "Segmenter" },
  { object: "Object", property: "groupBy" },
  { property: "toSorted" },
].map((api) => ({ ...api, message: "Hermes does not implement this API." }));

module.exports = defineConfig([
  { ignores: ["android/", "ios/", "dist/", "**/.expo/", "test-results/"] },
  expoConfig,
  {
    rules: {
      eqeqeq: "error",
      "import/named": "error",
      "no-nested-ternary": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["index.js", "app/**", "src/**"],
    rules: {
      "no-restricted-globals": ["error", "__DEV__", "document", "fetch"],
      "no-restricted-properties": ["error", ...APIS_MISSING_FROM_HERMES],
    },
  },
  restrictImports(["app/**", "src/**"], [DEVICE_IMPORTS]),
  restrictImports(["index.js", "src/services/**"], []),
  restrictImports(
    ["src/{api,chatbox,dictation,network,osc,video}/**"],
    [DEVICE_IMPORTS, FRAMEWORK_IMPORTS],
  ),
  {
    files: ["*.config.js", "{bench,dev,e2e,plugins,scripts,test}/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["{bench,test}/**"],
    languageOptions: { globals: globals.jest },
  },
]);
