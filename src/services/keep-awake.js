import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

export function createKeepAwakeService() {
  return { setActive };
}

/** The screen stays on while any tag is active. Tags are a set, not a counter. */
function setActive(tag, isActive) {
  const updateTag = isActive ? activateKeepAwakeAsync : deactivateKeepAwake;
  updateTag(tag).catch(() => {
    // Android rejects when there is no activity, and so no window to keep on.
  });
}
