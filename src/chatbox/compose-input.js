import { SendKind } from "../constants/states";
import { composeChatText, composeStatusText } from "./status-text";

/** Returns the `{ text, sendImmediately, notify }` of a planned send. */
export function composeInput(
  send,
  { timerLine, getStatusText, notifyOnRefresh },
) {
  if (send.kind === SendKind.STATUS_REFRESH) {
    return {
      text: getStatusText(),
      sendImmediately: true,
      notify: notifyOnRefresh,
    };
  }
  const composeText =
    send.kind === SendKind.STATUS_START ? composeStatusText : composeChatText;
  return {
    text: composeText(send.text, send.hasTimerLine ? timerLine : ""),
    sendImmediately: send.kind !== SendKind.LINK,
    notify: send.notify ?? false,
  };
}
