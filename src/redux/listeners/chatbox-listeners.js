import { createSelector } from "@reduxjs/toolkit";

import { composeInput } from "../../chatbox/compose-input";
import { planNextSend } from "../../chatbox/plan-next-send";
import {
  BroadcastState,
  MessageResult,
  SendKind,
} from "../../constants/states";
import {
  selectExpectedBroadcastState,
  selectOutgoingStatus,
  selectTimerLine,
} from "../selectors/status-selectors";
import {
  inputFailed,
  inputSent,
  linkHoldEnded,
  liveTextCanceled,
  refreshSkipped,
  selectIsSendingChunks,
  sendStarted,
} from "../slices/chatbox-slice";
import { selectIsWifiOn } from "../slices/device-slice";
import { selectIsDraftLive } from "../slices/draft-slice";
import { sendChatboxInput } from "../thunks/packet-thunks";
import { watchSelector } from "./listener-patterns";

const selectPlannerState = createSelector(
  [
    (state) => state.chatbox,
    (state) =>
      selectExpectedBroadcastState(state) === BroadcastState.BROADCASTING
        ? state.status.intervalSec * 1000
        : null,
    selectIsWifiOn,
  ],
  (chatbox, refreshIntervalMs, isWifiOn) => ({
    ...chatbox,
    refreshIntervalMs,
    isWifiOn,
  }),
);

async function sendInput(send, { dispatch, getState }) {
  const startedAtMs = performance.now();
  const getStatusText = () => selectOutgoingStatus(getState(), Date.now());
  if (send.kind === SendKind.STATUS_REFRESH && getStatusText() === "") {
    dispatch(refreshSkipped({ nowMs: startedAtMs }));
    return;
  }
  dispatch(sendStarted({ send, nowMs: startedAtMs }));
  const { settings, connection } = getState();
  const input = composeInput(send, {
    timerLine: selectTimerLine(getState(), Date.now(), true),
    getStatusText,
    notifyOnRefresh: settings.notifySound && settings.notifyOnRefresh,
  });
  const result = await dispatch(sendChatboxInput(input));
  const nowMs = performance.now();
  dispatch(
    result === MessageResult.SENT
      ? inputSent({ send, startedAtMs, nowMs })
      : inputFailed({
          send,
          nowMs,
          unsentChunks: getState().chatbox.unsentChunks,
          isWifiOn: selectIsWifiOn(getState()),
          wasRefreshFailing: connection.isRefreshFailing,
        }),
  );
}

/** The sender: the only code that sends /chatbox/input. */
export function addChatboxListeners(listeners) {
  let timeoutId;

  function runSender(api) {
    const { clock } = api.extra.services;
    const state = selectPlannerState(api.getState());
    const nowMs = performance.now();
    const linkHoldUntilMs = state.linkHoldUntilMs ?? Infinity;
    const { send, planAtMs } = planNextSend(state, nowMs);
    const wakeAtMs = Math.min(planAtMs, linkHoldUntilMs);
    clock.clearTimeout(timeoutId);
    if (linkHoldUntilMs <= nowMs) {
      api.dispatch(linkHoldEnded());
    } else if (send) {
      sendInput(send, api);
    } else if (wakeAtMs < Infinity) {
      timeoutId = clock.setTimeout(() => runSender(api), wakeAtMs - nowMs);
    }
  }

  watchSelector(listeners, selectIsDraftLive, (isDraftLive, { dispatch }) => {
    if (!isDraftLive) {
      dispatch(liveTextCanceled());
    }
  });

  // Five chunks can outlast the screen timeout, and a lock would cancel them.
  watchSelector(listeners, selectIsSendingChunks, (isSending, { extra }) => {
    extra.services.keepAwake.setActive("chunked-send", isSending);
  });

  watchSelector(listeners, selectPlannerState, (_state, api) => runSender(api));
}
