import { createSlice } from "@reduxjs/toolkit";

import { DEFAULT_INTERVAL_SEC } from "../../constants/limits";

export const settingsSlice = createSlice({
  name: "settings",
  initialState: {
    defaultIntervalSec: DEFAULT_INTERVAL_SEC,
    notifySound: true,
    notifyOnRefresh: false,
    liveTyping: false,
    stackMessages: false,
    slimBubble: false,
    largeChatText: false,
    keepChatAwake: true,
    sendInBackground: false,
    resolveForHeadset: false,
    resolverBaseUrl: null,
    language: "system",
    secondLanguage: null,
    dictationLocale: "system",
    isDictationHintDismissed: false,
    appearance: "system",
  },
  reducers: {
    settingsChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
    defaultIntervalChanged(state, { payload: intervalSec }) {
      state.defaultIntervalSec = intervalSec;
    },
  },
});

export const { settingsChanged, defaultIntervalChanged } =
  settingsSlice.actions;
