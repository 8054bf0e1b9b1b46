import { SendKind } from "../constants/states";
import { formatChunkMarker } from "./chunks";
import { joinStack } from "./message-stack";
import { convertToVisualOrder } from "./right-to-left";
import {
  composeChatText,
  composeStatusText,
  getStatusSuffix,
} from "./status-text";

function createBubbleInput(text, notify, suffix = "") {
  return {
    text,
    packetText: convertToVisualOrder(text) + suffix,
    sendImmediately: true,
    notify,
  };
}

/**
 * Returns `{ text, packetText, sendImmediately, notify }` for a planned send.
 * `text` is in logical order, for the screen.
 */
export function composeInput(send, { timerLine, getStatusText, settings }) {
  const { notifySound, notifyOnRefresh, slimBubble } = settings;
  const notify = send.entries.some((entry) => entry.notify);
  const entryTimerLine = send.entries.some((entry) => entry.hasTimerLine)
    ? timerLine
    : "";
  const statusSuffix = getStatusSuffix(slimBubble);

  switch (send.kind) {
    case SendKind.MESSAGE:
      return createBubbleInput(
        composeChatText(joinStack(send.messages), entryTimerLine),
        notify,
      );
    case SendKind.CHUNK:
      return createBubbleInput(
        send.chunk.text + formatChunkMarker(send.chunkNumber, send.chunkCount),
        notifySound && send.chunkNumber === 1 && !send.isRepeat,
      );
    case SendKind.LIVE_TEXT:
      return createBubbleInput(joinStack(send.messages, send.liveText), false);
    case SendKind.CLEAR:
      return createBubbleInput("", false);
    case SendKind.STATUS_START: {
      // A status that is sent again from History has its row's text.
      const broadcastText = send.startsBroadcast ? getStatusText() : "";
      return createBubbleInput(
        broadcastText ||
          composeStatusText(send.text, entryTimerLine, slimBubble),
        notify,
        statusSuffix,
      );
    }
    case SendKind.STATUS_REFRESH:
      return createBubbleInput(
        getStatusText(),
        notifySound && notifyOnRefresh,
        statusSuffix,
      );
    case SendKind.LINK:
    case SendKind.TEST:
      return {
        text: send.text,
        packetText: send.text,
        sendImmediately: false,
        notify: false,
      };
    default:
      throw new RangeError(`Unknown send kind ${send.kind}`);
  }
}
