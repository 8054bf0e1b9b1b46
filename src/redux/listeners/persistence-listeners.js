import { isAnyOf } from "@reduxjs/toolkit";

import { SLICE_SCHEMAS } from "../persistence/slice-schemas";
import { appBackgrounded } from "../shared-actions";
import { draftTyped } from "../slices/draft-slice";
import { defaultIntervalChanged } from "../slices/settings-slice";
import { intervalChanged, statusTextChanged } from "../slices/status-slice";

const isContinuousInput = isAnyOf(
  draftTyped,
  statusTextChanged,
  intervalChanged,
  defaultIntervalChanged,
);

function hasPersistedChange(state, previousState) {
  return Object.keys(SLICE_SCHEMAS).some(
    (name) =>
      state[name] !== previousState[name] &&
      Object.keys(SLICE_SCHEMAS[name]).some(
        (field) => state[name][field] !== previousState[name][field],
      ),
  );
}

/**
 * Writes every change at once, except keystrokes and slider drags. It also writes
 * on backgrounding, after which Android no longer runs the throttle's timer.
 */
export function addPersistenceListeners(listeners) {
  listeners.startListening({
    predicate: (action, state, previousState) =>
      appBackgrounded.match(action) ||
      (!isContinuousInput(action) && hasPersistedChange(state, previousState)),
    async effect(_action, { subscribe, unsubscribe, extra }) {
      // One microtask of delay puts the packet first, and batches all the
      // actions of one tap into one write.
      unsubscribe();
      await Promise.resolve();
      subscribe();
      await extra.flushWrites();
    },
  });
}
