import { SendKind } from "../constants/states";
import { fitsInChatbox, joinLines } from "./text-layout";

// A stack is the `{ id, text }` messages of one packet, oldest first.

export function joinStack(messages, liveText = "") {
  return joinLines([...messages.map(({ text }) => text), liveText]);
}

/** An edit replaces its message's line. Any other entry is appended. */
export function addToStack(messages, { id, editedId, text }) {
  const message = { id: editedId ?? id, text };
  return messages.some((other) => other.id === message.id)
    ? messages.map((other) => (other.id === message.id ? message : other))
    : [...messages, message];
}

/** Adds leading outbox entries while they fit. Returns the stack and those entries. */
export function fillStack(displayedMessages, outbox) {
  let messages = displayedMessages;
  const entries = [];
  for (const entry of outbox) {
    if (entry.kind !== SendKind.MESSAGE) {
      break;
    }
    const extendedStack = addToStack(messages, entry);
    // A single message is sent even if it exceeds the line limit.
    if (extendedStack.length > 1 && !fitsInChatbox(joinStack(extendedStack))) {
      break;
    }
    messages = extendedStack;
    entries.push(entry);
  }
  return { messages, entries };
}

export function fitsBelowStack(messages, liveText) {
  return messages.length === 0 || fitsInChatbox(joinStack(messages, liveText));
}
