export const CHATBOX_INPUT_ADDRESS = "/chatbox/input";
export const CHATBOX_TYPING_ADDRESS = "/chatbox/typing";
export const DEFAULT_OSC_PORT = 9000;

/** In UTF-16 code units, as the game counts. */
export const MAX_MESSAGE_LENGTH = 144;
export const MAX_LINE_COUNT = 9;

/** The game skips messages that arrive less than about 1,000 ms apart. */
export const MIN_SEND_INTERVAL_MS = 1500;

/** Undocumented: narrows the bubble's background. It counts toward the length. */
export const SLIM_BUBBLE_SUFFIX = "\u0003\u001f";
