import { createSlice } from "@reduxjs/toolkit";

const initialState = { messageIds: [], currentIndex: 0 };

export const chunkedSendSlice = createSlice({
  name: "chunkedSend",
  initialState,
  reducers: {
    chunkedSendStarted: (_state, { payload: messages }) => ({
      messageIds: messages.map(({ id }) => id),
      currentIndex: 0,
    }),
    chunkEnqueued(state, { payload: index }) {
      state.currentIndex = index;
    },
    chunkedSendEnded: () => initialState,
  },
});

export const { chunkedSendStarted, chunkEnqueued, chunkedSendEnded } =
  chunkedSendSlice.actions;

export const selectIsSendingChunks = (state) =>
  state.chunkedSend.messageIds.length > 0;
