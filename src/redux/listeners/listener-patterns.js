import { isAnyOf } from "@reduxjs/toolkit";

import { appLaunched } from "../shared-actions";

/** Runs `effect(value, api)` at launch and whenever the selected value changes. */
export function watchSelector(listeners, selector, effect) {
  listeners.startListening({
    predicate: (action, state, previousState) =>
      appLaunched.match(action) || selector(state) !== selector(previousState),
    effect: (_action, api) => effect(selector(api.getState()), api),
  });
}

/**
 * Runs `task(payload, api)` for each `startAction`. A later `startAction` or
 * one of `cancelActions` cancels it.
 */
export function runLatestTask(listeners, { startAction, cancelActions, task }) {
  listeners.startListening({
    matcher: isAnyOf(startAction, ...cancelActions),
    async effect(action, api) {
      api.cancelActiveListeners();
      if (startAction.match(action)) {
        await task(action.payload, api);
      }
    },
  });
}
