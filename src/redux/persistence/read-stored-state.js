import Joi from "joi";

import { SLICES } from "../slices";
import { writeBackup } from "./backups";
import { SLICE_SCHEMAS } from "./slice-schemas";
import { FORMAT_VERSION, KEY_PREFIX } from "./storage-format";

function parseSlice(sliceName, serializedState) {
  const { _persist, ...fields } = JSON.parse(serializedState);
  if (_persist.version !== FORMAT_VERSION) {
    throw new Error(
      `Slice ${sliceName} has format version ${_persist.version}, expected ${FORMAT_VERSION}`,
    );
  }
  return Joi.attempt(fields, Joi.object(SLICE_SCHEMAS[sliceName]), {
    stripUnknown: true,
  });
}

/**
 * Resolves to the store's preloaded state. Rejects if a read or a backup fails,
 * and the caller must then not write.
 *
 * redux-persist is not used for reading, because it answers a slow, failed or
 * corrupt read by overwriting the stored data with defaults.
 */
export async function readStoredState(storage) {
  const state = {};

  async function readSlice({ name, getInitialState }) {
    const serializedState = await storage.getItem(KEY_PREFIX + name);
    if (serializedState === null) {
      return;
    }
    try {
      state[name] = {
        ...getInitialState(),
        ...parseSlice(name, serializedState),
      };
    } catch {
      await writeBackup(storage, name, serializedState);
      state.storageProblem = "corrupt";
    }
  }

  await Promise.all(
    SLICES.filter(({ name }) => name in SLICE_SCHEMAS).map(readSlice),
  );
  return state;
}
