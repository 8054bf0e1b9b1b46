const WORDS = ["see", "you", "soon"];
const WORD_INTERVAL_MS = 400;
const SUPPORTED_LOCALES = [
  "de-DE",
  "en-GB",
  "en-US",
  "es-ES",
  "fr-FR",
  "ja-JP",
  "ko-KR",
  "zh-CN",
  "zh-TW",
];

function startSession({ onTranscript, onEnd }) {
  let isListening = true;
  let partialTranscript = "";

  function dictateWords(wordCount) {
    partialTranscript = WORDS.slice(0, wordCount).join(" ");
    onTranscript(partialTranscript);
  }
  const timeoutIds = WORDS.map((_, index) =>
    setTimeout(() => dictateWords(index + 1), (index + 1) * WORD_INTERVAL_MS),
  );

  function endSession(transcript) {
    if (isListening) {
      isListening = false;
      timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
      onEnd({ transcript, errorCode: null });
    }
  }

  // As on a device, stop() ends the session asynchronously and abort() at once.
  return {
    stop: () => queueMicrotask(() => endSession(WORDS.join(" "))),
    abort: () => endSession(partialTranscript),
  };
}

export function createSpeechStandIn(microphoneDenied) {
  let wasPermissionRequested = false;

  async function getPermission() {
    if (!wasPermissionRequested) {
      return "undetermined";
    }
    return microphoneDenied.isActive() ? "denied" : "granted";
  }

  return {
    isAvailable: () => true,
    getPermission,
    requestPermission() {
      wasPermissionRequested = true;
      return getPermission();
    },
    getSupportedLocales: async () => SUPPORTED_LOCALES,
    downloadModel: async () => "downloaded",
    startSession,
  };
}
