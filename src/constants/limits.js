/** Longer field text, in UTF-16 code units, is neither processed nor stored. */
export const MAX_INPUT_LENGTH = 2000;

export const MAX_TARGET_LABEL_LENGTH = 30;
export const MAX_MESSAGE_COUNT = 50;
export const MAX_VIDEO_LINK_COUNT = 20;
export const MAX_SAVED_LINK_COUNT = 20;
export const MAX_LINK_NAME_LENGTH = 80;
export const MAX_OUTBOX_LENGTH = 10;
export const MAX_PHRASE_COUNT = 30;
export const MAX_SAVED_STATUS_COUNT = 20;
export const MAX_CHUNK_COUNT = 10;

export const MIN_INTERVAL_SEC = 3;
export const MAX_INTERVAL_SEC = 30;
export const DEFAULT_INTERVAL_SEC = 5;
export const MIN_ROTATION_DISPLAY_SEC = 10;
/** How long refreshes wait after a video link, so that the player can copy it. */
export const VIDEO_LINK_DEFERRAL_SEC = 30;

export function isOversized(text) {
  return text.length > MAX_INPUT_LENGTH;
}
