import {
  BroadcastActivity,
  BroadcastState,
  ConnectionStatus,
  ForegroundServiceState,
} from "../../constants/states";
import { selectIsSendingChunks } from "../slices/chatbox-slice";
import {
  selectIsForeground,
  selectHasLocalNetwork,
} from "../slices/device-slice";
import { selectRotatedStatus } from "../slices/saved-statuses-slice";
import { selectIsForeverOn } from "../slices/status-slice";

/** The text that the next refresh expands. It is never the field's uncommitted text. */
export function selectBroadcastTemplate(state) {
  return selectRotatedStatus(state)?.text ?? state.status.committedText;
}

function selectHasTextToSend(state) {
  return Boolean(selectBroadcastTemplate(state)) || state.status.showTimer;
}

export function selectExpectedBroadcastState(state) {
  if (!selectIsForeverOn(state)) {
    return BroadcastState.IDLE;
  }
  const canRun =
    selectIsForeground(state) ||
    state.device.foregroundServiceState === ForegroundServiceState.RUNNING;
  return canRun && selectHasLocalNetwork(state)
    ? BroadcastState.BROADCASTING
    : BroadcastState.PAUSED;
}

/** Null while no refresh can be sent. */
export function selectRefreshIntervalMs(state) {
  const isRefreshing =
    selectExpectedBroadcastState(state) === BroadcastState.BROADCASTING &&
    selectHasTextToSend(state);
  return isRefreshing ? state.status.intervalSec * 1000 : null;
}

/** The one form of the broadcast's state that screens display. */
export function selectBroadcastActivity(state) {
  const broadcastState = selectExpectedBroadcastState(state);
  if (broadcastState === BroadcastState.IDLE) {
    return BroadcastActivity.STOPPED;
  }
  if (broadcastState === BroadcastState.PAUSED) {
    return selectHasLocalNetwork(state)
      ? BroadcastActivity.IN_BACKGROUND
      : BroadcastActivity.NO_WIFI;
  }
  if (!selectHasTextToSend(state)) {
    return BroadcastActivity.EMPTY;
  }
  if (state.connection.status === ConnectionStatus.ERROR) {
    return BroadcastActivity.FAILING;
  }
  if (state.chatbox.linkHoldUntilMs !== null) {
    return BroadcastActivity.WAITING_FOR_LINK;
  }
  return selectIsSendingChunks(state)
    ? BroadcastActivity.WAITING_FOR_CHUNKS
    : BroadcastActivity.SENDING;
}
