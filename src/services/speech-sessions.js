import { isNewSegment, normalizeTranscript } from "../dictation/is-new-segment";
import { joinTranscript } from "../dictation/join-transcript";
import { getSpeechErrorCode } from "./speech-errors";

// The native "end" event can fire twice or never.
const END_TIMEOUT_MS = 2000;

const RECOGNITION_OPTIONS = {
  requiresOnDeviceRecognition: true,
  continuous: true,
  interimResults: true,
  addsPunctuation: true,
  maxAlternatives: 1,
};

/**
 * Runs one dictation session at a time. Native events carry no session ID, so a
 * session accepts results and "end" only after its own "audiostart", and it does
 * not start the recognizer until a previous abort has completed.
 */
export function createSessionManager(
  recognizer,
  { os, omitsFinalResults, isAvailable, logger },
) {
  let session = null;
  let abortTimer = null;

  recognizer.addListener("audiostart", handleAudioStart);
  recognizer.addListener("result", handleResult);
  recognizer.addListener("nomatch", handleNoMatch);
  recognizer.addListener("error", handleError);
  recognizer.addListener("end", handleEnd);

  /**
   * onTranscript(text) receives the final segments plus the latest partial.
   * onEnd({ transcript, errorCode }) fires once, after this function returns.
   * stop() waits for the last result; abort() calls onEnd synchronously.
   */
  function startSession({ locale, onTranscript, onEnd }) {
    if (session) {
      abortSession(session);
    }
    const newSession = {
      locale,
      onTranscript,
      onEnd,
      finalText: "",
      segmentText: "",
      segmentChangedAtMs: 0,
      transcript: "",
      hasAudioStarted: false,
      stopTimer: null,
    };
    session = newSession;
    if (abortTimer === null) {
      startRecognizer();
    }
    return {
      stop: () => stopSession(newSession),
      abort: () => abortSession(newSession),
    };
  }

  function stopSession(targetSession) {
    if (targetSession !== session || session.stopTimer !== null) {
      return;
    }
    session.stopTimer = setTimeout(
      () => abortSession(targetSession),
      END_TIMEOUT_MS,
    );
    if (session.hasAudioStarted) {
      recognizer.stop();
    }
  }

  function abortSession(targetSession) {
    if (targetSession === session) {
      abortRecognizer();
      endSession(targetSession, null);
    }
  }

  function endSession(targetSession, errorCode) {
    if (targetSession !== session) {
      return;
    }
    const { onEnd, stopTimer, transcript } = session;
    session = null;
    clearTimeout(stopTimer);
    onEnd({ transcript, errorCode });
  }

  function startRecognizer() {
    if (!isAvailable()) {
      failStart(session, "unavailable");
    } else if (!session.locale) {
      failStart(session, "languageUnsupported");
    } else {
      recognizer.start({ ...RECOGNITION_OPTIONS, lang: session.locale });
    }
  }

  function failStart(targetSession, errorCode) {
    Promise.resolve().then(() => endSession(targetSession, errorCode));
  }

  function abortRecognizer() {
    clearTimeout(abortTimer);
    abortTimer = setTimeout(handleEnd, END_TIMEOUT_MS);
    recognizer.abort();
  }

  // iOS starts asynchronously, so a stop() or abort() that precedes "audiostart"
  // can be lost and leave the microphone on. Both are applied here.
  function handleAudioStart() {
    if (!session) {
      abortRecognizer();
    } else if (abortTimer === null) {
      session.hasAudioStarted = true;
      if (session.stopTimer !== null) {
        recognizer.stop();
      }
    }
  }

  // A result replaces the current segment's text, unless it is empty.
  function handleResult({ isFinal, results }) {
    if (!session?.hasAudioStarted) {
      return;
    }
    const segmentText = results[0]?.transcript.trim();
    if (segmentText) {
      const pauseMs = performance.now() - session.segmentChangedAtMs;
      if (
        omitsFinalResults &&
        !isFinal &&
        isNewSegment(session.segmentText, segmentText, pauseMs)
      ) {
        commitSegment();
      }
      setSegmentText(segmentText);
    }
    if (isFinal) {
      commitSegment();
    }
    session.onTranscript(session.transcript);
  }

  function setSegmentText(text) {
    if (
      normalizeTranscript(text) !== normalizeTranscript(session.segmentText)
    ) {
      session.segmentChangedAtMs = performance.now();
    }
    session.segmentText = text;
    session.transcript = joinTranscript(session.finalText, text);
  }

  function commitSegment() {
    session.finalText = session.transcript;
    session.segmentText = "";
  }

  function handleNoMatch() {
    handleResult({ isFinal: true, results: [] });
  }

  function handleError(event) {
    if (!session || abortTimer !== null) {
      return;
    }
    const isListening = session.hasAudioStarted && session.stopTimer === null;
    const errorCode = getSpeechErrorCode(event, { os, isListening });
    if (errorCode !== null) {
      logger.logError("speech", `${event.error}: ${event.message}`);
    }
    // Before "audiostart", a harmless error belongs to the previous session.
    if (session.hasAudioStarted || errorCode !== null) {
      endSession(session, errorCode);
    }
  }

  function handleEnd() {
    const wasAborting = abortTimer !== null;
    clearTimeout(abortTimer);
    abortTimer = null;

    if (session?.hasAudioStarted) {
      endSession(session, null);
    } else if (session && wasAborting) {
      startRecognizer();
    }
    if (!session && os === "ios") {
      deactivateAudioSession();
    }
  }

  // The library leaves the audio session active, which keeps other apps silent.
  function deactivateAudioSession() {
    try {
      recognizer.setAudioSessionActiveIOS(false, {
        notifyOthersOnDeactivation: true,
      });
    } catch (error) {
      // iOS throws while audio is still stopping. The next "end" tries again.
      logger.logError("speech", error.message);
    }
  }

  return { startSession };
}
