import { getStringAsync } from "expo-clipboard";

export function createClipboardService() {
  return { readText };
}

/** Resolves to "" when the clipboard has no text or the paste is denied. */
function readText() {
  return getStringAsync().catch(() => "");
}
