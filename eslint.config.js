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

// Packages that import no framework or native module.
const DOMAIN_PACKAGES = [
  "arabic-persian-reshaper",
  "bidi-js",
  "dns-packet",
  "get-east-asian-width",
  "get-video-id",
  "ipaddr.js",
  "joi",
  "unicode-segmenter",
];

// Packages that render or hold state, and reach no device capability.
const FRAMEWORK_PACKAGES = [
  "@expo-google-fonts/inria-sans",
  "@react-native-community/slider",
  "@reduxjs/toolkit",
  "expo-font",
  "expo-linear-gradient",
  "expo-router",
  "expo-splash-screen",
  "expo-status-bar",
  "i18next",
  "lucide-react-native",
  "nativewind",
  "react",
  "react-i18next",
  "react-native",
  "react-native-gesture-handler",
  "react-native-keyboard-controller",
  "react-native-reanimated",
  "react-native-reorderable-list",
  "react-native-safe-area-context",
  "react-native-svg",
  "react-native-uuid",
  "react-redux",
  "redux-persist",
];

/** Returns a regex for every package but `allowedPackages`, so a new one is restricted. */
function matchOtherPackages(allowedPackages) {
  return `^(?!\\.|(${allowedPackages.join("|")})(/|$))`;
}

const DEVICE_IMPORTS = {
  regex: `/services/|${matchOtherPackages([...DOMAIN_PACKAGES, ...FRAMEWORK_PACKAGES])}`,
  message: "Use device capabilities through the services object.",
};

const FRAMEWORK_IMPORTS = {
  regex: `/(components|hooks|redux)/|${matchOtherPackages(DOMAIN_PACKAGES)}`,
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
    ["src/{api,chatbox,dictation,network,osc,utils,video}/**"],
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
