import { createAction } from "@reduxjs/toolkit";

// Actions that several slices handle.

/** Adds the current time to the payload as `now`, so that reducers stay pure. */
export function addTimestamp(payload) {
  return {
    payload: {
      ...payload,
      now: new Date().toISOString(),
      nowMs: performance.now(),
    },
  };
}

/** Payload: `{ network, locale, isForeground, now }`. */
export const appLaunched = createAction("app/launched", addTimestamp);
/** Payload: as `appLaunched`. */
export const appForegrounded = createAction("app/foregrounded", addTimestamp);
export const appBackgrounded = createAction("app/backgrounded", addTimestamp);

export const historyCleared = createAction("app/historyCleared");
