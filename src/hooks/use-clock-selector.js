import { useCallback, useSyncExternalStore } from "react";
import { useSelector, useStore } from "react-redux";

import { MS_PER_MINUTE } from "../chatbox/status-text";

function getDelayToNextMinuteMs(startTime) {
  const elapsedMinutes = Math.floor((Date.now() - startTime) / MS_PER_MINUTE);
  return startTime + (elapsedMinutes + 1) * MS_PER_MINUTE - Date.now();
}

/**
 * Like useSelector, for a `selector(state, now)` that returns a primitive. It
 * also runs when the clock or the session timer reaches a new minute.
 */
export function useClockSelector(selector) {
  const store = useStore();
  const sessionStartedAt = useSelector(
    (state) => state.status.sessionStartedAt,
  );

  const subscribe = useCallback(
    (onChange) => {
      const startTimes = [0, new Date(sessionStartedAt ?? 0).getTime()];
      let timeoutId;

      function scheduleTick() {
        timeoutId = setTimeout(
          () => {
            scheduleTick();
            onChange();
          },
          Math.min(...startTimes.map(getDelayToNextMinuteMs)),
        );
      }

      scheduleTick();
      const unsubscribe = store.subscribe(onChange);
      return () => {
        clearTimeout(timeoutId);
        unsubscribe();
      };
    },
    [store, sessionStartedAt],
  );

  return useSyncExternalStore(subscribe, () =>
    selector(store.getState(), Date.now()),
  );
}
