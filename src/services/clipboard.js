import { getStringAsync, setStringAsync } from "expo-clipboard";

export function createClipboardService(logger) {
  /** Resolves to "" when the clipboard has no text or the paste is denied. */
  async function readText() {
    try {
      return await getStringAsync();
    } catch (error) {
      logger.logError("clipboard", error.message);
      return "";
    }
  }

  /** Resolves to whether `text` was copied. */
  async function writeText(text) {
    try {
      return await setStringAsync(text);
    } catch (error) {
      logger.logError("clipboard", error.message);
      return false;
    }
  }

  return { readText, writeText };
}
