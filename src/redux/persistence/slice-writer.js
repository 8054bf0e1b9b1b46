import { createSerialQueue } from "../../utils/serial-queue";
import { draftSlice } from "../slices/draft-slice";
import { logStorageError } from "./log-storage-error";
import { KEY_PREFIX } from "./storage-format";

const DRAFT_KEY = KEY_PREFIX + draftSlice.name;

/**
 * The storage engine of redux-persist. It keeps each slice until its write has
 * succeeded, and calls `onResult(isWritten)` after each attempt.
 */
export function createSliceWriter({ storage, logger }, onResult) {
  const unwrittenSlices = new Map();
  const enqueueTask = createSerialQueue();
  let scheduledWrite = null;

  async function writeSlice([key, fields]) {
    try {
      await storage.setItem(key, JSON.stringify(fields));
    } catch (error) {
      logStorageError(logger, `write ${key}`, error);
      return false;
    }
    if (unwrittenSlices.get(key) === fields) {
      unwrittenSlices.delete(key);
    }
    return true;
  }

  async function writeSlices(slices) {
    return (await Promise.all(slices.map(writeSlice))).every(Boolean);
  }

  /** Resolves to whether every slice is written. */
  function writeAll() {
    scheduledWrite ??= enqueueTask(async () => {
      scheduledWrite = null;
      const slices = [...unwrittenSlices];
      // The stored draft is cleared only after its message's row is stored.
      const isWritten =
        (await writeSlices(slices.filter(([key]) => key !== DRAFT_KEY))) &&
        (await writeSlices(slices.filter(([key]) => key === DRAFT_KEY)));
      onResult(isWritten);
      return isWritten;
    });
    return scheduledWrite;
  }

  function setItem(key, fields) {
    // redux-persist mutates and reuses `fields`.
    unwrittenSlices.set(key, { ...fields });
    return writeAll();
  }

  return { setItem, writeAll };
}
