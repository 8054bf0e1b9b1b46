import { isAnyOf } from "@reduxjs/toolkit";
import { FLUSH } from "redux-persist";

import { draftTyped } from "../slices/draft-slice";
import { defaultIntervalChanged } from "../slices/settings-slice";
import { intervalChanged, statusTextChanged } from "../slices/status-slice";

const isContinuousInput = isAnyOf(
  draftTyped,
  statusTextChanged,
  intervalChanged,
  defaultIntervalChanged,
);

/**
 * Writes every change at once, except keystrokes and slider drags. This includes
 * backgrounding, after which Android no longer runs the throttle's timer.
 */
export function addPersistenceListeners(listeners, persistor) {
  listeners.startListening({
    predicate: (action, state, previousState) =>
      state !== previousState &&
      action.type !== FLUSH &&
      !isContinuousInput(action),
    async effect(_action, { subscribe, unsubscribe }) {
      // Waiting one microtask lets the packet leave first, and turns all the
      // actions of one tap into one write.
      unsubscribe();
      await Promise.resolve();
      subscribe();
      persistor.flush();
    },
  });
}
