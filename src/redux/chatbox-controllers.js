import { createBroadcastScheduler } from "../chatbox/broadcast-scheduler";
import { createLiveTyping } from "../chatbox/live-typing";
import { createSendQueue } from "../chatbox/send-queue";
import { createTypingIndicator } from "../chatbox/typing-indicator";
import { createOscSender } from "../osc/send-osc";
import { sendChatboxInput, sendTypingState } from "./thunks/packet-thunks";
import { refreshStatus } from "./thunks/status-thunks";

/** Creates the objects that own the chatbox's timers, one set for each store. */
export function createChatboxControllers(udp, dispatch) {
  const sendQueue = createSendQueue((input) =>
    dispatch(sendChatboxInput(input)),
  );
  return {
    sendOsc: createOscSender(udp),
    sendQueue,
    typingIndicator: createTypingIndicator((isTyping) =>
      dispatch(sendTypingState(isTyping)),
    ),
    broadcastScheduler: createBroadcastScheduler(sendQueue, () =>
      dispatch(refreshStatus()),
    ),
    liveTyping: createLiveTyping(sendQueue),
  };
}
