// Android's SpeechRecognizer.ERROR_LANGUAGE_NOT_SUPPORTED. The library gives the
// same error name to a language that is supported but not downloaded.
const ANDROID_LANGUAGE_NOT_SUPPORTED = 12;

const HARMLESS_ERRORS = ["aborted", "no-speech", "speech-timeout"];

const ERROR_CODES = {
  "audio-capture": "microphoneUnavailable",
  busy: "busy",
  interrupted: "interrupted",
  "language-not-supported": "languageUnsupported",
  // On-device, this is a lost connection to the system's speech process.
  network: "interrupted",
  "not-allowed": "permissionDenied",
  "service-not-allowed": "serviceDisabled",
  "too-many-requests": "busy",
};

/** Converts a native error event to an errorCode, or to null if it is harmless. */
export function getSpeechErrorCode({ error, code }, { os, isListening }) {
  if (HARMLESS_ERRORS.includes(error)) {
    return null;
  }
  // Android often answers stop() with "client" in place of a final result.
  if (error === "client" && !isListening) {
    return null;
  }
  if (os === "android" && error === "language-not-supported") {
    return code === ANDROID_LANGUAGE_NOT_SUPPORTED
      ? "languageUnsupported"
      : "modelMissing";
  }
  // The library's name for Android's ERROR_INSUFFICIENT_PERMISSIONS.
  if (os === "android" && error === "service-not-allowed") {
    return "permissionDenied";
  }
  return ERROR_CODES[error] ?? "unknown";
}
