import { useEffect, useState } from "react";

import { logStorageError } from "../redux/persistence/log-storage-error";
import { readStoredState } from "../redux/persistence/read-stored-state";

const SLOW_READ_TIMEOUT_MS = 10_000;

/**
 * Reads the stored state. `storedState` is undefined until a read succeeds, and
 * null after `skipRead`. A slow read is reported as failed, but can still finish.
 */
export function useStoredState(services) {
  const [storedState, setStoredState] = useState(undefined);
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    if (storedState !== undefined) {
      return;
    }
    let isCurrent = true;
    const timeoutId = setTimeout(
      () => setHasFailed(true),
      SLOW_READ_TIMEOUT_MS,
    );
    readStoredState(services).then(
      (state) => isCurrent && setStoredState(state),
      (error) => {
        logStorageError(services.logger, "read", error);
        if (isCurrent) {
          setHasFailed(true);
        }
      },
    );
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [services, storedState, attemptCount]);

  return {
    storedState,
    hasFailed,
    retryRead: () => setAttemptCount(attemptCount + 1),
    skipRead: () => setStoredState(null),
  };
}
