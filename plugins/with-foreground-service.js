const fs = require("node:fs/promises");
const path = require("node:path");
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require("expo/config-plugins");

const SERVICE_NAME = "com.asterinet.react.bgactions.RNBackgroundActionsTask";
const ICON_RESOURCE_PATH =
  "app/src/main/res/drawable-xxxhdpi/notification_icon.png";

const PERMISSIONS = [
  // The connectedDevice type requires one permission from a list that has this.
  "android.permission.CHANGE_WIFI_MULTICAST_STATE",
  "android.permission.FOREGROUND_SERVICE",
  "android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE",
  "android.permission.POST_NOTIFICATIONS",
  "android.permission.WAKE_LOCK",
];

/** Configures react-native-background-actions, which has no config plugin. */
function withForegroundService(config, { notificationIcon }) {
  return withPlugins(config, [
    [AndroidConfig.Permissions.withPermissions, PERMISSIONS],
    withServiceDeclaration,
    [withNotificationIcon, notificationIcon],
  ]);
}

function withServiceDeclaration(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    const otherServices = (application.service ?? []).filter(
      (service) => service.$["android:name"] !== SERVICE_NAME,
    );
    const attributes = {
      "android:name": SERVICE_NAME,
      "android:exported": "false",
      // Not dataSync, which Android limits to 6 hours a day.
      "android:foregroundServiceType": "connectedDevice",
      // Swiping the app out of the recent apps list stops the service.
      "android:stopWithTask": "true",
    };
    application.service = [...otherServices, { $: attributes }];
    return modConfig;
  });
}

function withNotificationIcon(config, iconPath) {
  async function copyIcon(modConfig) {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    const outputPath = path.join(platformProjectRoot, ICON_RESOURCE_PATH);
    await fs.mkdir(path.dirname(outputPath), { recursive: true });
    await fs.copyFile(path.join(projectRoot, iconPath), outputPath);
    return modConfig;
  }
  return withDangerousMod(config, ["android", copyIcon]);
}

module.exports = withForegroundService;
