import { SendKind } from "../constants/states";

function getNextSend(state) {
  if (state.outbox.length > 0) {
    return { send: state.outbox[0], dueAtMs: 0 };
  }
  if (state.unsentChunks.length > 0) {
    return { send: state.unsentChunks[0], dueAtMs: state.holdUntilMs };
  }
  if (state.pendingLiveText !== null) {
    return {
      send: { kind: SendKind.LIVE_TEXT, text: state.pendingLiveText },
      dueAtMs: state.holdUntilMs,
    };
  }
  if (state.refreshIntervalMs !== null) {
    return {
      send: { kind: SendKind.STATUS_REFRESH },
      dueAtMs: Math.max(
        (state.refreshCycleStartedAtMs ?? -Infinity) + state.refreshIntervalMs,
        state.holdUntilMs,
        state.liveTextHoldUntilMs,
        state.linkHoldUntilMs ?? 0,
      ),
    };
  }
  return null;
}

/** Returns `{ send }`, or `{ planAtMs }`: when to plan again, or Infinity. */
export function planNextSend(state, nowMs) {
  const next = state.isSending ? null : getNextSend(state);
  if (next === null) {
    return { planAtMs: Infinity };
  }
  // Without Wi-Fi no packet leaves, so the failure need not wait.
  const rateLimitedUntilMs = state.isWifiOn ? state.rateLimitedUntilMs : 0;
  const sendAtMs = Math.max(next.dueAtMs, rateLimitedUntilMs);
  return sendAtMs <= nowMs ? { send: next.send } : { planAtMs: sendAtMs };
}
