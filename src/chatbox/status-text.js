import { MAX_MESSAGE_LENGTH } from "./protocol";
import { truncateEnd } from "./text";
import { fitsInChatbox } from "./text-layout";

export const TIME_PLACEHOLDER = "{time}";
export const ELAPSED_PLACEHOLDER = "{elapsed}";

export const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;

/** Formats a duration as HH:MM. Hours do not wrap; a negative duration is 00:00. */
function formatElapsedTime(durationMs) {
  const totalMinutes = Math.max(0, Math.floor(durationMs / MS_PER_MINUTE));
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return [hours, minutes]
    .map((value) => String(value).padStart(2, "0"))
    .join(":");
}

export function formatTimerLine(durationMs) {
  return `Online: ${formatElapsedTime(durationMs)}`;
}

export function expandPlaceholders(template, { getLocalTime, elapsedMs }) {
  return template
    .replaceAll(TIME_PLACEHOLDER, getLocalTime)
    .replaceAll(ELAPSED_PLACEHOLDER, formatElapsedTime(elapsedMs));
}

/** Joins prepared text and the timer line, either of which may be empty. */
export function joinTimerLine(text, timerLine) {
  return [text, timerLine].filter(Boolean).join("\n");
}

/** A status always keeps its timer line, and its text is truncated to fit. */
export function composeStatusText(text, timerLine) {
  const reservedLength = timerLine === "" ? 0 : `\n${timerLine}`.length;
  return joinTimerLine(
    truncateEnd(text, MAX_MESSAGE_LENGTH - reservedLength),
    timerLine,
  );
}

/** A chat message always keeps its text, and the timer line is omitted to fit. */
export function composeChatText(text, timerLine) {
  const joinedText = joinTimerLine(text, timerLine);
  return fitsInChatbox(joinedText) ? joinedText : text;
}
