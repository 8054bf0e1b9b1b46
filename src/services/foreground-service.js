import { PermissionsAndroid, Platform } from "react-native";
import BackgroundActions from "react-native-background-actions";

import { THEME_COLORS } from "../constants/theme";
import { createSerialQueue } from "../utils/serial-queue";

const START_TIMEOUT_MS = 5000;
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

// plugins/with-foreground-service.js declares the type and installs the icon.
const TASK_OPTIONS = {
  taskName: "StatusBroadcast",
  taskIcon: { name: "notification_icon", type: "drawable" },
  color: THEME_COLORS.dark.primary,
  // The library reads anything but an array as "no type".
  foregroundServiceType: ["connectedDevice"],
};

/** Keeps JavaScript timers running on Android while the app is backgrounded. */
export function createForegroundService(appState, logger) {
  const isSupported = Platform.OS === "android";
  const enqueueTask = createSerialQueue();

  async function requestNotificationPermission() {
    if (!isSupported || Platform.Version < NOTIFICATION_PERMISSION_API_LEVEL) {
      return;
    }
    try {
      await PermissionsAndroid.request(
        PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS,
      );
    } catch (error) {
      // Without the permission the service runs with its notification hidden.
      logger.logError("foregroundService", error.message);
    }
  }

  async function stopTask() {
    if (!BackgroundActions.isRunning()) {
      return;
    }
    try {
      await BackgroundActions.stop();
    } catch (error) {
      // stop() ends the task first, and a service without a task stops itself.
      logger.logError("foregroundService", error.message);
    }
  }

  function start({ title, description }) {
    return enqueueTask(async () => {
      if (!isSupported) {
        throw new Error(`Foreground service is unsupported on ${Platform.OS}`);
      }
      if (!appState.isForeground()) {
        throw new Error("Foreground service cannot start in the background");
      }
      await stopTask();
      try {
        await startTask({ taskTitle: title, taskDesc: description });
      } catch (error) {
        await stopTask();
        throw error;
      }
    });
  }

  function stop() {
    return enqueueTask(stopTask);
  }

  return { isSupported, requestNotificationPermission, start, stop };
}

/**
 * Resolves once the headless task runs. The library's own promise resolves
 * before the service calls startForeground(): Android can still refuse that
 * call, and crashes an app that stops the service before it.
 */
function startTask(notificationOptions) {
  let timer;
  return new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      const message = `Foreground service did not start within ${START_TIMEOUT_MS} ms`;
      reject(new Error(message));
    }, START_TIMEOUT_MS);

    // Never settles: the library calls stop() when a task resolves, which could
    // stop a newer service.
    function runTask() {
      resolve();
      return new Promise(() => {});
    }

    const options = { ...TASK_OPTIONS, ...notificationOptions };
    BackgroundActions.start(runTask, options).catch(reject);
  }).finally(() => clearTimeout(timer));
}
