import { composeInput } from "../../chatbox/compose-input";
import { planNextSend } from "../../chatbox/plan-next-send";
import { CHATBOX_INPUT_ADDRESS } from "../../chatbox/protocol";
import {
  selectBackgroundExpiryMs,
  selectPlannerState,
} from "../selectors/chatbox-selectors";
import {
  selectOutgoingStatus,
  selectTimerLine,
} from "../selectors/status-selectors";
import {
  holdsExpired,
  inputFailed,
  inputSent,
  liveTextChanged,
  selectNextHoldExpiryMs,
  selectOutbox,
  sendStarted,
} from "../slices/chatbox-slice";
import { selectHasLocalNetwork } from "../slices/device-slice";
import { selectActiveAddress } from "../slices/targets-slice";
import { cancelEntries } from "../thunks/message-thunks";
import { sendTrackedPacket } from "../thunks/packet-thunks";
import { watchSelector } from "./listener-patterns";

async function sendInput(send, startedAtMs, { dispatch, getState }) {
  const state = getState();
  const { text, packetText, sendImmediately, notify } = composeInput(send, {
    timerLine: selectTimerLine(state, Date.now()),
    getStatusText: () => selectOutgoingStatus(state, Date.now()),
    settings: state.settings,
  });
  const delivery = dispatch(
    sendTrackedPacket(CHATBOX_INPUT_ADDRESS, [
      packetText,
      sendImmediately,
      notify,
    ]),
  );
  dispatch(sendStarted({ send, startedAtMs }));

  if (await delivery) {
    dispatch(inputSent({ send, text, startedAtMs }));
  } else {
    dispatch(
      inputFailed({
        send,
        hasLocalNetwork: selectHasLocalNetwork(getState()),
        wasRefreshFailing: state.connection.isRefreshFailing,
      }),
    );
  }
}

/** The sender: the only code that sends /chatbox/input. */
export function addChatboxListeners(listeners, clock) {
  let timer = null;

  function setTimer(deadlineMs, api) {
    if (deadlineMs === (timer?.deadlineMs ?? Infinity)) {
      return;
    }
    const previousTimer = timer;
    timer = null;
    if (deadlineMs < Infinity) {
      const timeoutId = clock.setTimeout(() => {
        timer = null;
        runSender(api);
      }, deadlineMs - performance.now());
      timer = { deadlineMs, timeoutId };
    }
    // Cleared last, so that the clock never releases its wake lock in between.
    if (previousTimer) {
      clock.clearTimeout(previousTimer.timeoutId);
    }
  }

  // Each dispatch changes the planner's state, which runs the sender again.
  function runSender(api) {
    const state = api.getState();
    // A target switch takes several actions, and nothing may be sent between them.
    if (state.chatbox.address !== selectActiveAddress(state)) {
      return;
    }
    const nowMs = performance.now();
    const entryExpiryMs = Math.min(
      ...selectOutbox(state).map(({ expiresAtMs }) => expiresAtMs),
    );
    const holdExpiryMs = selectNextHoldExpiryMs(state);
    const { send, planAtMs } = planNextSend(selectPlannerState(state), nowMs);

    if (entryExpiryMs <= nowMs) {
      api.dispatch(cancelEntries(({ expiresAtMs }) => expiresAtMs <= nowMs));
    } else if (holdExpiryMs <= nowMs) {
      api.dispatch(holdsExpired());
    } else if (send) {
      sendInput(send, nowMs, api);
    } else {
      // Android's monotonic clock stops in sleep, so without a pending timer a
      // display duration could still be running hours later.
      const backgroundExpiryMs = selectBackgroundExpiryMs(state);
      const deadlines = [
        planAtMs,
        entryExpiryMs,
        holdExpiryMs,
        backgroundExpiryMs,
      ];
      setTimer(
        Math.min(...deadlines.filter((deadlineMs) => deadlineMs > nowMs)),
        api,
      );
    }
  }

  watchSelector(
    listeners,
    (state) => state.draft.liveText ?? "",
    (text, { dispatch }) => {
      dispatch(liveTextChanged({ text }));
    },
  );

  watchSelector(listeners, selectPlannerState, (_state, api) => runSender(api));
}
