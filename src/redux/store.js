import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { persistStore } from "redux-persist";

import { createTypingIndicator } from "../chatbox/typing-indicator";
import { createOscSender } from "../osc/send-osc";
import { addBroadcastListeners } from "./listeners/broadcast-listeners";
import { addChatboxListeners } from "./listeners/chatbox-listeners";
import { addConnectionListeners } from "./listeners/connection-listeners";
import { addPersistenceListeners } from "./listeners/persistence-listeners";
import { addSettingsListeners } from "./listeners/settings-listeners";
import { addVideoListeners } from "./listeners/video-listeners";
import { persistSlice } from "./persistence/persist-slice";
import { SLICE_SCHEMAS } from "./persistence/slice-schemas";
import { SLICES } from "./slices";
import { storageWriteFailed } from "./slices/storage-problem-slice";
import { sendTypingState } from "./thunks/packet-thunks";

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
    sendOsc: createOscSender(services.udp),
    typingIndicator: createTypingIndicator((isTyping) =>
      dispatch(sendTypingState(isTyping)),
    ),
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
  addBroadcastListeners(listeners);
  addChatboxListeners(listeners);
  addVideoListeners(listeners);
  addSettingsListeners(listeners);
  addPersistenceListeners(listeners, persistStore(store));
  return store;
}
