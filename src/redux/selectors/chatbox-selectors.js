import { createSelector } from "@reduxjs/toolkit";

import { fitsBelowStack } from "../../chatbox/message-stack";
import {
  ConnectionStatus,
  LiveTypingState,
  MessageResult,
  MessageSource,
} from "../../constants/states";
import { selectIsSendingChunks } from "../slices/chatbox-slice";
import {
  selectIsForeground,
  selectHasLocalNetwork,
} from "../slices/device-slice";
import { selectIsDraftLive } from "../slices/draft-slice";
import { selectMessages } from "../slices/messages-slice";
import { selectRotatedStatus } from "../slices/saved-statuses-slice";
import { selectRefreshIntervalMs } from "./broadcast-selectors";

const CHAT_SOURCES = [MessageSource.TYPED, MessageSource.VOICE];

/** The input of `planNextSend`. */
export const selectPlannerState = createSelector(
  [
    (state) => state.chatbox,
    (state) => state.settings.stackMessages,
    selectHasLocalNetwork,
    selectIsForeground,
    selectRefreshIntervalMs,
    (state) => selectRotatedStatus(state)?.id,
  ],
  (
    chatbox,
    isStacking,
    hasLocalNetwork,
    isForeground,
    refreshIntervalMs,
    savedStatusId,
  ) => ({
    ...chatbox,
    isStacking,
    hasLocalNetwork,
    isForeground,
    refreshIntervalMs,
    savedStatusId,
  }),
);

/**
 * In the background: when the last text that a later packet could repeat or
 * withdraw expires. Otherwise 0.
 */
export function selectBackgroundExpiryMs(state) {
  if (selectIsForeground(state)) {
    return 0;
  }
  const { displayedMessages, displayedLiveText, pendingLiveText } =
    state.chatbox;
  const isLiveTextStale =
    pendingLiveText !== null && pendingLiveText.text !== displayedLiveText;
  return Math.max(
    isLiveTextStale ? pendingLiveText.expiresAtMs : 0,
    ...displayedMessages.map(({ expiresAtMs }) => expiresAtMs),
  );
}

/** The history row that Say again and Edit act on, or null. */
export const selectLastMessage = createSelector(
  [selectMessages, (state) => state.chatbox.lastMessageId],
  (messages, lastMessageId) => {
    // `lastMessageId` is null until the first send after a launch.
    const message = messages.find(({ id, source, result }) =>
      lastMessageId === null
        ? result === MessageResult.SENT && CHAT_SOURCES.includes(source)
        : id === lastMessageId,
    );
    return message && !message.isChunk ? message : null;
  },
);

const selectIsLiveTextBlocked = createSelector(
  [(state) => state.chatbox],
  ({
    pendingLiveText,
    displayedMessages,
    chunkHoldUntilMs,
    outbox,
    activeSend,
  }) =>
    Boolean(pendingLiveText?.text) &&
    !activeSend?.liveText &&
    (outbox.length > 0 ||
      chunkHoldUntilMs > 0 ||
      !fitsBelowStack(displayedMessages, pendingLiveText.text)),
);

export function selectLiveTypingState(state) {
  if (!state.settings.liveTyping) {
    return LiveTypingState.OFF;
  }
  if (!selectIsDraftLive(state)) {
    return LiveTypingState.PAUSED;
  }
  if (
    !selectHasLocalNetwork(state) ||
    state.connection.status === ConnectionStatus.ERROR
  ) {
    return LiveTypingState.FAILING;
  }
  return selectIsSendingChunks(state) || selectIsLiveTextBlocked(state)
    ? LiveTypingState.WAITING
    : LiveTypingState.ACTIVE;
}
