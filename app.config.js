const { version } = require("./package.json");
const { THEME_COLORS } = require("./src/constants/theme");
const englishTexts = require("./src/lang/native/en.json");

const APPLICATION_ID = "app.headnote.chatbox";
// The stores require a higher number for each upload.
const BUILD_NUMBER = 2;
const LANGUAGES = ["en", "ja", "ko", "zh-Hans", "zh-Hant", "es", "fr", "de"];

module.exports = {
  name: "Headnote",
  slug: "headnote",
  scheme: "headnote",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  // Each file nests its texts under "ios". A top-level key would also become an
  // Android string with no default, which fails lint in a release build.
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      `./src/lang/native/${language}.json`,
    ]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...englishTexts.ios,
      CFBundleAllowMixedLocalizations: true,
      // Allows an http:// resolver on the local network.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
      // Keeps the history out of iCloud, whatever the library's default becomes.
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // Keeps the history out of cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-foreground.png",
      backgroundImage: "./assets/images/adaptive-background.png",
      // A themed icon uses only the alpha channel, so it shares the foreground.
      monochromeImage: "./assets/images/adaptive-foreground.png",
    },
    // The Expo template and libraries declare these; the app uses none of them.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.WRITE_SETTINGS",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-speech-recognition",
    ["expo-localization", { supportedLocales: LANGUAGES }],
    [
      "expo-build-properties",
      {
        // A release build needs cleartext to reach an http:// resolver.
        android: { usesCleartextTraffic: true },
        // Built with the iOS 27 SDK, an app with no scene manifest crashes at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      "expo-sharing",
      { android: { enabled: true, singleShareMimeTypes: ["text/plain"] } },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash-light.png",
        imageWidth: 160,
        backgroundColor: THEME_COLORS.light.background,
        dark: {
          image: "./assets/images/splash-dark.png",
          backgroundColor: THEME_COLORS.dark.background,
        },
      },
    ],
    [
      "./plugins/with-foreground-service",
      { notificationIcon: "./assets/images/notification-icon.png" },
    ],
  ],
};
