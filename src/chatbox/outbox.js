import { SendKind } from "../constants/states";

/** Whether a send fills the game's keyboard popup, and so does not change the bubble. */
export function opensPopup({ kind }) {
  return kind === SendKind.LINK || kind === SendKind.TEST;
}

/** Whether the entry's text is lost to other players if it is not sent. */
export function carriesPlayerText({ kind }) {
  return kind === SendKind.MESSAGE || kind === SendKind.LINK;
}

/**
 * Returns the waiting entries that `entry` replaces. An entry with `waitsInOrder`
 * replaces nothing, and only Clear replaces it.
 */
export function getReplacedEntries(outbox, entry, isStacking) {
  if (entry.kind === SendKind.CLEAR) {
    return outbox.filter(({ kind }) => kind !== SendKind.TEST);
  }
  if (isStacking || entry.waitsInOrder) {
    return [];
  }
  return outbox.filter(
    ({ kind, waitsInOrder }) =>
      !waitsInOrder && !(kind === SendKind.CLEAR && opensPopup(entry)),
  );
}
