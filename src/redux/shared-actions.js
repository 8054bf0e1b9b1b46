import { createAction } from "@reduxjs/toolkit";

// Actions that several slices handle.

/**
 * Adds the current time to the payload, so that reducers stay pure: `timestamp`
 * in ISO 8601, and `nowMs` on the monotonic clock.
 */
function addCurrentTime(payload) {
  return {
    payload: {
      ...payload,
      timestamp: new Date().toISOString(),
      nowMs: performance.now(),
    },
  };
}

/** Defines a slice action whose payload has the current time. */
export function createTimedReducer(reducer) {
  return { prepare: addCurrentTime, reducer };
}

/** Payload: `{ network, locale, isForeground }`. */
export const appLaunched = createAction("app/launched", addCurrentTime);
/** Payload: as `appLaunched`. */
export const appForegrounded = createAction("app/foregrounded", addCurrentTime);
export const appBackgrounded = createAction("app/backgrounded", addCurrentTime);
export const appShutDown = createAction("app/shutDown");

export const historyCleared = createAction("app/historyCleared");
/** Payload: the active target's "ip:port", or null. */
export const activeAddressChanged = createAction("app/activeAddressChanged");
/** Payload: whether the saved statuses rotate. */
export const rotationSwitched = createAction("app/rotationSwitched");
