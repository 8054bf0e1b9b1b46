import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { persistStore } from "redux-persist";

import { createChatboxControllers } from "./chatbox-controllers";
import { addBroadcastListeners } from "./listeners/broadcast-listeners";
import { addChatListeners } from "./listeners/chat-listeners";
import { addConnectionListeners } from "./listeners/connection-listeners";
import { addPersistenceListeners } from "./listeners/persistence-listeners";
import { addSettingsListeners } from "./listeners/settings-listeners";
import { addVideoListeners } from "./listeners/video-listeners";
import { persistSlice } from "./persistence/persist-slice";
import { SLICE_SCHEMAS } from "./persistence/slice-schemas";
import { SLICES } from "./slices";
import { storageWriteFailed } from "./slices/storage-problem-slice";

/**
 * `storedState` comes from `readStoredState`. With null, the store starts from
 * defaults and never writes, so data that could not be read stays intact.
 */
export function createStore(services, storedState) {
  const dispatch = (action) => store.dispatch(action);
  const isPersistent = storedState !== null;
  const extra = {
    services,
    isPersistent,
    ...createChatboxControllers(services.udp, dispatch),
  };

  function createSliceReducer(slice) {
    return isPersistent && slice.name in SLICE_SCHEMAS
      ? persistSlice(slice, services.storage, () =>
          dispatch(storageWriteFailed()),
        )
      : slice.reducer;
  }

  const listeners = createListenerMiddleware({ extra });
  const store = configureStore({
    reducer: Object.fromEntries(
      SLICES.map((slice) => [slice.name, createSliceReducer(slice)]),
    ),
    preloadedState: storedState ?? { storageProblem: "disabled" },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Immer freezes the state, and redux-persist's actions carry functions.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });

  addConnectionListeners(listeners);
  addChatListeners(listeners);
  addBroadcastListeners(listeners);
  addVideoListeners(listeners);
  addSettingsListeners(listeners);
  addPersistenceListeners(listeners, persistStore(store));
  return store;
}
