import { persistReducer } from "redux-persist";

import { SLICE_SCHEMAS } from "./slice-schemas";
import { FORMAT_VERSION, KEY_PREFIX } from "./storage-format";

// Applies to keystrokes and slider drags; a listener flushes every other change.
const WRITE_THROTTLE_MS = 1000;

/** Returns the slice's reducer, wrapped to write its persisted fields. */
export function persistSlice(slice, sliceWriter) {
  return persistReducer(
    {
      key: slice.name,
      keyPrefix: KEY_PREFIX,
      version: FORMAT_VERSION,
      whitelist: Object.keys(SLICE_SCHEMAS[slice.name]),
      throttle: WRITE_THROTTLE_MS,
      // The default serializer encodes each field twice.
      serialize: false,
      storage: sliceWriter,
      // The store is preloaded from readStoredState.
      getStoredState: async () => undefined,
      timeout: 0,
    },
    slice.reducer,
  );
}
