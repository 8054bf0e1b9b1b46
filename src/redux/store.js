import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { persistStore } from "redux-persist";

import { createTypingIndicator } from "../chatbox/typing-indicator";
import { StorageProblem } from "../constants/states";
import { createOscSender } from "../osc/send-osc";
import { addBroadcastListeners } from "./listeners/broadcast-listeners";
import { addChatboxListeners } from "./listeners/chatbox-listeners";
import { addConnectionListeners } from "./listeners/connection-listeners";
import { addFeedbackListeners } from "./listeners/feedback-listeners";
import { addForegroundServiceListeners } from "./listeners/foreground-service-listeners";
import { addGameQueryListeners } from "./listeners/game-query-listeners";
import { addPersistenceListeners } from "./listeners/persistence-listeners";
import { addSettingsListeners } from "./listeners/settings-listeners";
import { addVideoListeners } from "./listeners/video-listeners";
import { addWallClockListeners } from "./listeners/wall-clock-listeners";
import { persistSlice } from "./persistence/persist-slice";
import { SLICE_SCHEMAS } from "./persistence/slice-schemas";
import { createSliceWriter } from "./persistence/slice-writer";
import { SLICES } from "./slices";
import {
  storageProblemDismissed,
  storageWriteFailed,
} from "./slices/storage-problem-slice";
import { sendTypingState } from "./thunks/packet-thunks";

/**
 * `storedState` comes from `readStoredState`. With null, the store starts from
 * defaults and never writes, so data that could not be read stays intact.
 */
export function createStore(services, storedState) {
  const isPersistent = storedState !== null;
  const sliceWriter = createSliceWriter(services, handleWriteResult);

  function handleWriteResult(isWritten) {
    if (!isWritten) {
      store.dispatch(storageWriteFailed());
    } else if (
      store.getState().storageProblem === StorageProblem.WRITE_FAILED
    ) {
      store.dispatch(storageProblemDismissed());
    }
  }

  /** Resolves to whether the whole state is written. */
  function flushWrites() {
    persistor.flush();
    return sliceWriter.writeAll();
  }

  function createSliceReducer(slice) {
    return isPersistent && slice.name in SLICE_SCHEMAS
      ? persistSlice(slice, sliceWriter)
      : slice.reducer;
  }

  const extra = {
    services,
    isPersistent,
    flushWrites,
    sendOsc: createOscSender(services.udp),
    typingIndicator: createTypingIndicator((isTyping) =>
      store.dispatch(sendTypingState(isTyping)),
    ),
  };
  const listeners = createListenerMiddleware({ extra });
  const store = configureStore({
    reducer: Object.fromEntries(
      SLICES.map((slice) => [slice.name, createSliceReducer(slice)]),
    ),
    preloadedState: storedState ?? { storageProblem: StorageProblem.DISABLED },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Immer freezes the state, and redux-persist's actions carry functions.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  const persistor = persistStore(store);

  // Listeners run in this order. The sender follows those that change what it may send.
  addConnectionListeners(listeners);
  addBroadcastListeners(listeners);
  addChatboxListeners(listeners, services.clock);
  addGameQueryListeners(listeners);
  addForegroundServiceListeners(listeners);
  addVideoListeners(listeners);
  addFeedbackListeners(listeners);
  addWallClockListeners(listeners);
  addSettingsListeners(listeners);
  addPersistenceListeners(listeners);
  return store;
}
