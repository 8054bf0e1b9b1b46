import { SendKind } from "../constants/states";
import { addToStack, fillStack, fitsBelowStack } from "./message-stack";

const STACKING_REFRESH_DELAY_MS = 15_000;

// Each plan function returns null if nothing of its kind is waiting, or else
// `{ dueAtMs, send }`. Times are on the monotonic clock.

function getUnexpiredMessages({ displayedMessages }, nowMs) {
  return displayedMessages.filter(({ expiresAtMs }) => expiresAtMs > nowMs);
}

function getExpiryTimes(messages) {
  return messages.map(({ expiresAtMs }) => expiresAtMs);
}

function getPendingLiveText({ pendingLiveText, hasLocalNetwork }, nowMs) {
  return hasLocalNetwork && pendingLiveText?.expiresAtMs > nowMs
    ? pendingLiveText.text
    : null;
}

function planOutboxSend(state, nowMs) {
  const [entry] = state.outbox;
  if (!entry) {
    return null;
  }
  const { kind } = entry;
  if (kind !== SendKind.MESSAGE) {
    const savedStatusId = entry.startsBroadcast
      ? state.savedStatusId
      : undefined;
    return { dueAtMs: 0, send: { ...entry, entries: [entry], savedStatusId } };
  }
  if (!state.isStacking) {
    return {
      dueAtMs: 0,
      send: { kind, entries: [entry], messages: addToStack([], entry) },
    };
  }
  const { messages, entries } = fillStack(
    getUnexpiredMessages(state, nowMs),
    state.outbox,
  );
  return entries.length > 0
    ? { dueAtMs: 0, send: { kind, entries, messages } }
    : { dueAtMs: Math.min(...getExpiryTimes(messages)) };
}

function planChunk(state) {
  const { chunkedSend, isChunkRequested } = state;
  if (!chunkedSend || (chunkedSend.isPaused && !isChunkRequested)) {
    return null;
  }
  const { chunks, sentCount, shouldRepeat } = chunkedSend;
  const index = shouldRepeat ? sentCount - 1 : sentCount;
  if (index >= chunks.length) {
    return null;
  }
  const messageExpiryTimes =
    isChunkRequested && !state.isStacking
      ? []
      : getExpiryTimes(state.displayedMessages);
  return {
    dueAtMs: Math.max(state.chunkHoldUntilMs, ...messageExpiryTimes),
    send: {
      kind: SendKind.CHUNK,
      chunk: chunks[index],
      chunkNumber: index + 1,
      chunkCount: chunks.length,
      isRepeat: shouldRepeat,
    },
  };
}

function planLiveText(state, nowMs) {
  const liveText = getPendingLiveText(state, nowMs);
  if (
    !liveText ||
    liveText === state.displayedLiveText ||
    !state.isForeground
  ) {
    return null;
  }
  const messages = getUnexpiredMessages(state, nowMs);
  return fitsBelowStack(messages, liveText)
    ? {
        dueAtMs: state.chunkHoldUntilMs,
        send: { kind: SendKind.LIVE_TEXT, messages, liveText },
      }
    : { dueAtMs: Math.min(...getExpiryTimes(messages)) };
}

export function planRefresh(state) {
  if (state.refreshIntervalMs === null) {
    return null;
  }
  return {
    dueAtMs: Math.max(
      state.refreshCycleStartedAtMs + state.refreshIntervalMs,
      state.refreshHoldUntilMs,
      state.linkHoldUntilMs ?? 0,
      state.isStacking ? state.lastMessageAtMs + STACKING_REFRESH_DELAY_MS : 0,
      ...getExpiryTimes(state.displayedMessages),
    ),
    send: { kind: SendKind.STATUS_REFRESH, savedStatusId: state.savedStatusId },
  };
}

/** Resends the last packet without its live text, if the player deleted any of it. */
function planWithdrawal(state, nowMs) {
  const liveText = getPendingLiveText(state, nowMs);
  const keepsDisplayedText = (text) => text.startsWith(state.displayedLiveText);
  if (
    liveText === null ||
    keepsDisplayedText(liveText) ||
    state.outbox.some(({ text }) => keepsDisplayedText(text))
  ) {
    return null;
  }
  return {
    dueAtMs: 0,
    send: { kind: SendKind.LIVE_TEXT, messages: state.displayedMessages },
  };
}

/**
 * Returns `{ send }`, or `{ planAtMs }`: when to plan again, or Infinity. A send
 * has a `kind`, the outbox `entries` that it delivers, and the `messages` and
 * `liveText` that it displays.
 */
export function planNextSend(state, nowMs) {
  if (state.activeSend) {
    return { planAtMs: Infinity };
  }
  // In priority order. A waiting send blocks every lower priority.
  const priorityPlan =
    planOutboxSend(state, nowMs) ??
    planChunk(state) ??
    planLiveText(state, nowMs) ??
    planRefresh(state);
  const plan =
    priorityPlan?.dueAtMs <= nowMs
      ? priorityPlan
      : (planWithdrawal(state, nowMs) ?? priorityPlan);
  if (!plan) {
    return { planAtMs: Infinity };
  }

  // Without Wi-Fi no packet leaves, so the failure need not wait.
  const sendAtMs = Math.max(
    plan.dueAtMs,
    state.hasLocalNetwork ? state.rateLimitedUntilMs : 0,
  );
  return sendAtMs <= nowMs
    ? { send: { entries: [], messages: [], liveText: "", ...plan.send } }
    : { planAtMs: sendAtMs };
}
