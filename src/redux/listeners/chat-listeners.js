import { getChunkDisplayDurationMs } from "../../chatbox/chunks";
import { MIN_SEND_INTERVAL_MS } from "../../chatbox/protocol";
import {
  chunkedSendEnded,
  chunkedSendStarted,
  chunkEnqueued,
  selectIsSendingChunks,
} from "../slices/chunked-send-slice";
import { selectIsDraftLive } from "../slices/draft-slice";
import { deferAutomaticSends, deliverMessage } from "../thunks/delivery-thunks";
import { abortChunkedSend } from "../thunks/message-thunks";
import { runLatestTask, watchSelector } from "./listener-patterns";

async function deliverChunks(messages, { dispatch, pause, delay }) {
  for (const [index, message] of messages.entries()) {
    dispatch(chunkEnqueued(index));
    const result = await pause(dispatch(deliverMessage(message)));
    if (result !== "sent") {
      dispatch(abortChunkedSend(result));
      return;
    }
    const displayMs = getChunkDisplayDurationMs(message.text);
    if (index === messages.length - 1) {
      dispatch(deferAutomaticSends(displayMs));
    } else {
      // The margin keeps an automatic send from coming between two chunks.
      dispatch(deferAutomaticSends(displayMs + MIN_SEND_INTERVAL_MS));
      await delay(displayMs);
    }
  }
  dispatch(chunkedSendEnded());
}

export function addChatListeners(listeners) {
  runLatestTask(listeners, {
    startAction: chunkedSendStarted,
    cancelActions: [chunkedSendEnded],
    task: deliverChunks,
  });

  // Five chunks can outlast the screen timeout, and a lock would cancel them.
  watchSelector(listeners, selectIsSendingChunks, (isSending, { extra }) => {
    extra.services.keepAwake.setActive("chunked-send", isSending);
  });

  watchSelector(listeners, selectIsDraftLive, (isDraftLive, { extra }) => {
    if (!isDraftLive) {
      extra.liveTyping.cancelUpdate();
    }
  });
}
