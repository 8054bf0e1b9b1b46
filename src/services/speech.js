import { createSessionManager } from "./speech-sessions";

// Below Android 13, requiresOnDeviceRecognition is only a hint.
const MIN_ANDROID_API_LEVEL = 33;
// Earlier versions can start a new segment with no final result for the last.
const MIN_IOS_VERSION_WITH_FINAL_RESULTS = 18;

/**
 * On-device dictation. recognizer is ExpoSpeechRecognitionModule, and platform
 * is { OS, Version }. No returned promise rejects.
 */
export function createSpeechService(recognizer, platform, logger) {
  const isAndroid = platform.OS === "android";
  const { startSession } = createSessionManager(recognizer, {
    os: platform.OS,
    omitsFinalResults:
      !isAndroid &&
      parseInt(platform.Version, 10) < MIN_IOS_VERSION_WITH_FINAL_RESULTS,
    isAvailable,
    logger,
  });
  let hasRequestedPermission = false;

  function isAvailable() {
    if (isAndroid && platform.Version < MIN_ANDROID_API_LEVEL) {
      return false;
    }
    return recognizer.supportsOnDeviceRecognition();
  }

  /** Resolves to "granted", "denied" or "undetermined". */
  async function getPermission() {
    try {
      const { status, canAskAgain } = await recognizer.getPermissionsAsync();
      // Android reports an expired "Only this time" grant as denied.
      if (status === "denied" && canAskAgain && !hasRequestedPermission) {
        return "undetermined";
      }
      return status;
    } catch (error) {
      logger.logError("speech", error.message);
      return "undetermined";
    }
  }

  async function requestPermission() {
    hasRequestedPermission = true;
    try {
      const { status } = await recognizer.requestPermissionsAsync();
      return status;
    } catch (error) {
      logger.logError("speech", error.message);
      return "undetermined";
    }
  }

  async function readLocales() {
    const { locales } = await recognizer.getSupportedLocales({});
    return locales;
  }

  function getSupportedLocales() {
    return readLocales().catch((error) => {
      logger.logError("speech", error.message);
      return [];
    });
  }

  /** Resolves to "downloaded", "started", "unsupported" or "failed". */
  async function downloadModel(locale) {
    if (!isAndroid || !isAvailable()) {
      return "unsupported";
    }
    try {
      const supportedLocales = await readLocales();
      if (!supportedLocales.includes(locale)) {
        return "unsupported";
      }
      const { status } = await recognizer.androidTriggerOfflineModelDownload({
        locale,
      });
      // Otherwise Android has opened its own dialog or scheduled the download.
      return status === "download_success" ? "downloaded" : "started";
    } catch (error) {
      logger.logError("speech", error.message);
      return "failed";
    }
  }

  return {
    isAvailable,
    getPermission,
    requestPermission,
    getSupportedLocales,
    downloadModel,
    startSession,
  };
}
