import { MAX_MESSAGE_LENGTH, SLIM_BUBBLE_SUFFIX } from "./protocol";
import { truncateEnd } from "./text";
import { fitsInChatbox, joinLines } from "./text-layout";

export const MS_PER_MINUTE = 60_000;
const MINUTES_PER_HOUR = 60;

/** Each `format` takes `{ getLocalTime, elapsedMs, durationMs }`. */
export const PLACEHOLDERS = {
  time: { token: "{time}", format: ({ getLocalTime }) => getLocalTime() },
  elapsed: {
    token: "{elapsed}",
    format: ({ elapsedMs }) => formatDuration(elapsedMs),
  },
  duration: {
    token: "{duration}",
    format: ({ durationMs }) => formatDuration(durationMs),
  },
};

/** Formats a duration as HH:MM. Hours do not wrap; a negative duration is 00:00. */
function formatDuration(durationMs) {
  const totalMinutes = Math.max(0, Math.floor(durationMs / MS_PER_MINUTE));
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return [hours, minutes]
    .map((value) => String(value).padStart(2, "0"))
    .join(":");
}

export function formatTimerLine(durationMs) {
  return `Online: ${formatDuration(durationMs)}`;
}

function replacePlaceholders(template, getReplacement) {
  return Object.values(PLACEHOLDERS).reduce(
    (text, placeholder) =>
      text.replaceAll(placeholder.token, () => getReplacement(placeholder)),
    template,
  );
}

export function expandPlaceholders(template, values) {
  return replacePlaceholders(template, ({ format }) => format(values));
}

export function elidePlaceholders(template) {
  return replacePlaceholders(template, () => "…");
}

export function getStatusSuffix(isSlim) {
  return isSlim ? SLIM_BUBBLE_SUFFIX : "";
}

/** A status always keeps its timer line, and its text is truncated to fit. */
export function composeStatusText(text, timerLine, isSlim) {
  const reservedText =
    (timerLine && `\n${timerLine}`) + getStatusSuffix(isSlim);
  return joinLines([
    truncateEnd(text, MAX_MESSAGE_LENGTH - reservedText.length),
    timerLine,
  ]);
}

/** A chat message always keeps its text, and the timer line is omitted to fit. */
export function composeChatText(text, timerLine) {
  const joinedText = joinLines([text, timerLine]);
  return timerLine !== "" && fitsInChatbox(joinedText) ? joinedText : text;
}
