const DEFAULT_OPTIONS = {
  permission: "undetermined",
  canAskAgain: false,
  permissionAnswer: "granted",
  // Awaited while the permission dialog is open.
  onPermissionDialog: null,
  supportsOnDevice: true,
  locales: ["en-US", "ja-JP"],
  // A native status, or an Error to reject with.
  downloadResult: "download_success",
  // A native error name that start() reports in place of listening.
  startError: null,
  // The answer to stop(): "final", "empty-final", "client-error", "double-end"
  // or "none".
  stopSequence: "final",
};

/**
 * Stands in for ExpoSpeechRecognitionModule. Each option is also a property that
 * a test can assign later. start(), stop() and abort() answer in a microtask, as
 * native events are asynchronous; the emit functions are synchronous.
 */
export function createFakeSpeechRecognizer(options = {}) {
  const subscriptions = new Set();
  let partialText = "";

  function emit(eventName, event = null) {
    [...subscriptions]
      .filter((subscription) => subscription.eventName === eventName)
      .forEach(({ listener }) => listener(event));
  }

  function emitResult(transcript, isFinal) {
    partialText = isFinal ? "" : transcript;
    const results = transcript
      ? [{ transcript, confidence: 1, segments: [] }]
      : [];
    emit("result", { isFinal, results });
  }

  function emitPartial(transcript) {
    emitResult(transcript, false);
  }

  function emitFinal(transcript) {
    emitResult(transcript, true);
  }

  function emitError(error, code) {
    emit("error", { error, code, message: `Recognizer error: ${error}` });
  }

  function emitEnd() {
    recognizer.isListening = false;
    emit("end");
  }

  function emitStartSequence() {
    const error =
      recognizer.permission === "granted"
        ? recognizer.startError
        : "not-allowed";
    if (error) {
      emitError(error);
      emitEnd();
      return;
    }
    partialText = "";
    recognizer.isListening = true;
    emit("audiostart", { uri: null });
    emit("start");
  }

  function emitStopSequence() {
    const { stopSequence } = recognizer;
    if (stopSequence === "none") {
      return;
    }
    if (stopSequence === "client-error") {
      emitError("client");
    } else {
      emitFinal(stopSequence === "empty-final" ? "" : partialText);
    }
    emitEnd();
    if (stopSequence === "double-end") {
      emitEnd();
    }
  }

  function emitAbortSequence() {
    emitError("aborted");
    emitEnd();
  }

  const recognizer = {
    ...DEFAULT_OPTIONS,
    ...options,

    isListening: false,
    startCalls: [],
    downloadedLocales: [],
    permissionRequestCount: 0,

    emit,
    emitPartial,
    emitFinal,
    emitError,
    emitEnd,

    addListener(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    start(recognitionOptions) {
      recognizer.startCalls.push(recognitionOptions);
      Promise.resolve().then(emitStartSequence);
    },
    stop() {
      Promise.resolve().then(emitStopSequence);
    },
    abort() {
      Promise.resolve().then(emitAbortSequence);
    },
    supportsOnDeviceRecognition() {
      return recognizer.supportsOnDevice;
    },
    async getPermissionsAsync() {
      const status = recognizer.permission;
      const canAskAgain = status !== "denied" || recognizer.canAskAgain;
      return { status, granted: status === "granted", canAskAgain };
    },
    async requestPermissionsAsync() {
      recognizer.permissionRequestCount += 1;
      const { granted, canAskAgain } = await recognizer.getPermissionsAsync();
      if (!granted && canAskAgain) {
        await recognizer.onPermissionDialog?.();
        recognizer.permission = recognizer.permissionAnswer;
      }
      return recognizer.getPermissionsAsync();
    },
    async getSupportedLocales() {
      const { locales } = recognizer;
      return { locales, installedLocales: locales };
    },
    async androidTriggerOfflineModelDownload({ locale }) {
      if (recognizer.downloadResult instanceof Error) {
        throw recognizer.downloadResult;
      }
      recognizer.downloadedLocales.push(locale);
      return { status: recognizer.downloadResult };
    },
    setAudioSessionActiveIOS() {},
  };
  return recognizer;
}
