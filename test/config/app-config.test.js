import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

import { version } from "../../package.json";

const PROJECT_ROOT = path.join(__dirname, "..", "..");
const LANGUAGES = ["en", "ja", "ko", "zh-Hans", "zh-Hant", "es", "fr", "de"];
const USAGE_DESCRIPTION_KEYS = [
  "NSLocalNetworkUsageDescription",
  "NSMicrophoneUsageDescription",
  "NSSpeechRecognitionUsageDescription",
];

let config;
let manifest;
let application;
let infoPlist;

function readProjectJson(relativePath) {
  return JSON.parse(
    fs.readFileSync(path.join(PROJECT_ROOT, relativePath), "utf8"),
  );
}

function introspectConfig() {
  const cliPath = path.join(PROJECT_ROOT, "node_modules/expo/bin/cli");
  const output = execFileSync(
    process.execPath,
    [cliPath, "config", "--type", "introspect", "--json"],
    {
      cwd: PROJECT_ROOT,
      encoding: "utf8",
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
  return JSON.parse(output);
}

function getAndroidName(element) {
  return element.$["android:name"];
}

// Gradle merges these into the app's manifest; introspection does not show them.
function readLibraryPermissions() {
  const permissionPattern = /<uses-permission[^>]*android:name="([^"]+)"/g;
  return Object.keys(readProjectJson("package-lock.json").packages)
    .map((packagePath) =>
      path.join(
        PROJECT_ROOT,
        packagePath,
        "android/src/main/AndroidManifest.xml",
      ),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .map((manifestPath) => fs.readFileSync(manifestPath, "utf8"))
    .flatMap((xml) => [...xml.matchAll(permissionPattern)])
    .map((match) => match[1]);
}

function getMergedPermissions() {
  const permissions = new Set(readLibraryPermissions());
  for (const element of manifest["uses-permission"]) {
    if (element.$["tools:node"] === "remove") {
      permissions.delete(getAndroidName(element));
    } else {
      permissions.add(getAndroidName(element));
    }
  }
  return [...permissions].sort();
}

beforeAll(() => {
  config = introspectConfig();
  const { android, ios } = config._internal.modResults;
  manifest = android.manifest.manifest;
  application = manifest.application[0];
  infoPlist = ios.infoPlist;
});

describe("identity", () => {
  it("targets only iOS and Android", () => {
    expect(config.platforms).toEqual(["ios", "android"]);
  });

  it("takes the version from package.json", () => {
    expect(infoPlist.CFBundleShortVersionString).toBe(version);
  });
});

describe("Android manifest", () => {
  it("has exactly the expected permissions, including the libraries'", () => {
    expect(getMergedPermissions()).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.CHANGE_WIFI_MULTICAST_STATE",
      "android.permission.FOREGROUND_SERVICE",
      "android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE",
      "android.permission.INTERNET",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECORD_AUDIO",
      "android.permission.VIBRATE",
      "android.permission.WAKE_LOCK",
    ]);
  });

  it("declares one private foreground service of type connectedDevice", () => {
    expect(application.service.map((service) => service.$)).toEqual([
      {
        "android:name": "com.asterinet.react.bgactions.RNBackgroundActionsTask",
        "android:exported": "false",
        "android:foregroundServiceType": "connectedDevice",
        "android:stopWithTask": "true",
      },
    ]);
  });

  it("accepts shares of plain text only", () => {
    const shareFilters = application.activity
      .flatMap((activity) => activity["intent-filter"] ?? [])
      .filter(({ data = [] }) => data.some(({ $ }) => $["android:mimeType"]));

    expect(shareFilters).toMatchObject([
      {
        action: [{ $: { "android:name": "android.intent.action.SEND" } }],
        data: [{ $: { "android:mimeType": "text/plain" } }],
      },
    ]);
  });

  it("opens a share with the headnote scheme", () => {
    const { resources } = config._internal.modResults.android.strings;

    const scheme = resources.string.find(
      ({ $ }) => $.name === "share_into_scheme",
    );

    expect(scheme._).toBe("headnote");
  });

  it("disables backup", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  it("allows cleartext traffic", () => {
    expect(application.$["android:usesCleartextTraffic"]).toBe("true");
  });
});

describe("iOS Info.plist", () => {
  it("has the English permission texts and no others", () => {
    const usageDescriptions = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith("UsageDescription"),
    );

    expect(Object.fromEntries(usageDescriptions)).toEqual(
      readProjectJson("src/lang/native/en.json").ios,
    );
  });

  it("excludes stored data from backup", () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it("allows cleartext traffic on the local network only", () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it("has no share extension", () => {
    expect(infoPlist).not.toHaveProperty("ExpoShareIntoAppGroupId");
  });

  it("lists the supported languages", () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });
});

describe.each(LANGUAGES)("native language file %s", (language) => {
  let texts;

  beforeAll(() => {
    texts = readProjectJson(config.locales[language]);
  });

  it("has a text for each iOS permission", () => {
    expect(Object.keys(texts.ios)).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  it("adds no Android string resource", () => {
    expect(Object.keys(texts)).toEqual(["ios"]);
  });

  // Expo writes the texts to InfoPlist.strings without escaping them.
  it("has no character that needs escaping", () => {
    expect(Object.values(texts.ios).join("")).not.toMatch(/["\\\n]/);
  });
});

it("declares a scene manifest, without which iOS 27 does not launch the app", () => {
  expect(
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication,
  ).toHaveLength(1);
});

it("enables React Compiler in the app and in the preview", () => {
  expect(
    [config, readProjectJson("dev/app.json").expo].map(
      ({ experiments }) => experiments.reactCompiler,
    ),
  ).toEqual([true, true]);
});
