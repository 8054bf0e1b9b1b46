import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const NATIVE_TAG = "headnote";

export function createKeepAwakeService(logger) {
  const activeTags = new Set();

  // Android rejects when there is no activity.
  function logError(error) {
    logger.logError("keepAwake", error.message);
  }

  /** The screen stays on while any tag is active. Tags are a set, not a counter. */
  function setActive(tag, isActive) {
    if (isActive) {
      activeTags.add(tag);
    } else {
      activeTags.delete(tag);
    }
    // Android flags the window only when it holds no native tag, and its tags
    // outlive a re-created activity. Releasing first flags the current window.
    deactivateKeepAwake(NATIVE_TAG).catch(logError);
    if (activeTags.size > 0) {
      activateKeepAwakeAsync(NATIVE_TAG).catch(logError);
    }
  }

  return { setActive };
}
