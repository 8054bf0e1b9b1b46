import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const NATIVE_TAG = "headnote";

// Android rejects when there is no activity, and so no window to keep on.
function ignoreError() {}

export function createKeepAwakeService() {
  const activeTags = new Set();

  /** The screen stays on while any tag is active. Tags are a set, not a counter. */
  function setActive(tag, isActive) {
    if (isActive) {
      activeTags.add(tag);
    } else {
      activeTags.delete(tag);
    }
    // Android flags the window only when it holds no native tag, and its tags
    // outlive a re-created activity. Releasing first flags the current window.
    deactivateKeepAwake(NATIVE_TAG).catch(ignoreError);
    if (activeTags.size > 0) {
      activateKeepAwakeAsync(NATIVE_TAG).catch(ignoreError);
    }
  }

  return { setActive };
}
