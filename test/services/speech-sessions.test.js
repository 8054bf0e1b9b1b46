import { Platform } from "react-native";

import { createLogger } from "../../src/services/logger";
import { createSpeechService } from "../../src/services/speech";
import { createFakeSpeechRecognizer } from "../fakes/fake-speech-recognizer";

const ANDROID = { OS: "android", Version: 33 };
const IOS = { OS: "ios", Version: "18.0" };
const PRESET_PLATFORM = Platform.select({ android: ANDROID, ios: IOS });

let recognizer;
let speech;

function setUpSpeech(platform) {
  recognizer = createFakeSpeechRecognizer({ permission: "granted" });
  speech = createSpeechService(recognizer, platform, createLogger());
}

/** Records each onTranscript argument in transcripts, and onEnd's in endEvents. */
function startSession(locale = "en-US") {
  const transcripts = [];
  const endEvents = [];
  const controls = speech.startSession({
    locale,
    onTranscript: (text) => transcripts.push(text),
    onEnd: (event) => endEvents.push(event),
  });
  return { ...controls, transcripts, endEvents };
}

function flushEvents() {
  return jest.advanceTimersByTimeAsync(0);
}

async function startListening() {
  const session = startSession();
  await flushEvents();
  return session;
}

beforeEach(() => {
  jest.useFakeTimers();
  setUpSpeech(PRESET_PLATFORM);
});

describe("start", () => {
  it("requires on-device recognition in the given locale", () => {
    startSession("ja-JP");

    expect(recognizer.startCalls).toMatchObject([
      { lang: "ja-JP", requiresOnDeviceRecognition: true },
    ]);
  });

  it.each([
    [{ OS: "android", Version: 32 }, true],
    [ANDROID, false],
    [IOS, false],
  ])(
    "is refused on %j with on-device support %s",
    async (platform, supportsOnDevice) => {
      setUpSpeech(platform);
      recognizer.supportsOnDevice = supportsOnDevice;

      const session = await startListening();

      expect(recognizer.startCalls).toEqual([]);
      expect(session.endEvents).toEqual([
        { transcript: "", errorCode: "unavailable" },
      ]);
    },
  );

  it("is refused without a locale", async () => {
    const session = startSession(null);
    await flushEvents();

    expect(session.endEvents).toEqual([
      { transcript: "", errorCode: "languageUnsupported" },
    ]);
  });

  it("reports an error that precedes audiostart", async () => {
    recognizer.permission = "denied";

    const session = await startListening();

    expect(session.endEvents).toEqual([
      { transcript: "", errorCode: "permissionDenied" },
    ]);
  });

  it("ends a running session with its transcript", async () => {
    const session = await startListening();
    recognizer.emitPartial("hello");

    await startListening();

    expect(session.endEvents).toEqual([
      { transcript: "hello", errorCode: null },
    ]);
  });
});

describe("transcript", () => {
  it("replaces each cumulative partial with the next", async () => {
    const session = await startListening();

    ["see", "see you", "see you soon"].forEach(recognizer.emitPartial);

    expect(session.transcripts).toEqual(["see", "see you", "see you soon"]);
  });

  it("joins the final segments and the latest partial", async () => {
    const session = await startListening();

    recognizer.emitPartial("hollow");
    recognizer.emitFinal("Hello.");
    recognizer.emitFinal(" I am back.");
    recognizer.emitPartial("see you");

    expect(session.transcripts.at(-1)).toBe("Hello. I am back. see you");
  });

  it.each([
    ["result", { isFinal: true, results: [] }],
    ["result", { isFinal: true, results: [{ transcript: "" }] }],
    ["nomatch", null],
  ])(
    "keeps a partial whose segment ends with %s %j",
    async (eventName, event) => {
      const session = await startListening();

      recognizer.emitPartial("see you");
      recognizer.emit(eventName, event);
      recognizer.emitPartial("soon");

      expect(session.transcripts.at(-1)).toBe("see you soon");
    },
  );
});

describe("stop", () => {
  it.each(["final", "empty-final", "client-error", "double-end", "none"])(
    "ends once with the transcript when the answer is %s",
    async (stopSequence) => {
      recognizer.stopSequence = stopSequence;
      const session = await startListening();
      recognizer.emitFinal("see you");
      recognizer.emitPartial("soon");

      session.stop();
      await jest.advanceTimersByTimeAsync(2000);

      expect(session.endEvents).toEqual([
        { transcript: "see you soon", errorCode: null },
      ]);
    },
  );

  it("waits for a final result that corrects the partial", async () => {
    recognizer.stopSequence = "none";
    const session = await startListening();
    recognizer.emitPartial("sea you");

    session.stop();
    await jest.advanceTimersByTimeAsync(1999);
    recognizer.emitFinal("See you.");
    recognizer.emitEnd();

    expect(session.endEvents).toEqual([
      { transcript: "See you.", errorCode: null },
    ]);
  });

  it("releases the microphone when end never fires", async () => {
    recognizer.stopSequence = "none";
    const session = await startListening();

    session.stop();
    await jest.advanceTimersByTimeAsync(2000);

    expect(recognizer.isListening).toBe(false);
  });

  it("takes effect when it precedes audiostart", async () => {
    const session = startSession();

    session.stop();
    await flushEvents();

    expect(session.endEvents).toEqual([{ transcript: "", errorCode: null }]);
  });
});

describe("abort", () => {
  it("ends synchronously with the transcript so far", async () => {
    const session = await startListening();
    recognizer.emitPartial("see you");

    session.abort();

    expect(session.endEvents).toEqual([
      { transcript: "see you", errorCode: null },
    ]);
  });

  it("releases a microphone that opens after the abort", async () => {
    jest.spyOn(recognizer, "abort").mockImplementationOnce(() => {});

    startSession().abort();
    await flushEvents();

    expect(recognizer.isListening).toBe(false);
  });
});

describe("the next session", () => {
  it("ignores late events of a stopped session", async () => {
    (await startListening()).stop();
    await flushEvents();
    const session = startSession();

    recognizer.emitFinal("late");
    recognizer.emitError("client");
    recognizer.emitEnd();
    await flushEvents();

    expect(session).toMatchObject({ transcripts: [], endEvents: [] });
  });

  it("listens after a session that was aborted while starting", async () => {
    startSession().abort();

    const session = await startListening();
    recognizer.emitPartial("hello");

    expect(session).toMatchObject({ transcripts: ["hello"], endEvents: [] });
  });

  it("starts when the previous abort never completes", async () => {
    jest.spyOn(recognizer, "abort").mockImplementation(() => {});
    (await startListening()).abort();

    startSession();
    await jest.advanceTimersByTimeAsync(2000);

    expect(recognizer.startCalls).toHaveLength(2);
  });

  it.each(["stop", "abort"])(
    "is unaffected by the previous session's %s",
    async (methodName) => {
      const previousSession = await startListening();
      const session = await startListening();

      previousSession[methodName]();
      await jest.advanceTimersByTimeAsync(2000);

      expect(session.endEvents).toEqual([]);
    },
  );
});

it.each([
  ["no-speech", 7, ANDROID, null],
  ["speech-timeout", 6, ANDROID, null],
  ["client", 5, ANDROID, "unknown"],
  ["audio-capture", 3, ANDROID, "microphoneUnavailable"],
  ["busy", 8, ANDROID, "busy"],
  ["service-not-allowed", 9, ANDROID, "permissionDenied"],
  ["network", 11, ANDROID, "interrupted"],
  ["language-not-supported", 12, ANDROID, "languageUnsupported"],
  ["language-not-supported", 13, ANDROID, "modelMissing"],
  ["language-not-supported", undefined, IOS, "languageUnsupported"],
  ["service-not-allowed", undefined, IOS, "serviceDisabled"],
  ["interrupted", undefined, IOS, "interrupted"],
])(
  "maps the error %s (%s) on %j to %s",
  async (error, code, platform, errorCode) => {
    setUpSpeech(platform);
    const session = await startListening();
    recognizer.emitPartial("hello");

    recognizer.emitError(error, code);
    recognizer.emitEnd();

    expect(session.endEvents).toEqual([{ transcript: "hello", errorCode }]);
  },
);

it.each(["stop", "abort"])(
  "deactivates the iOS audio session after %s",
  async (methodName) => {
    setUpSpeech(IOS);
    const setActive = jest.spyOn(recognizer, "setAudioSessionActiveIOS");
    const session = await startListening();

    session[methodName]();
    await flushEvents();

    expect(setActive.mock.calls).toEqual([
      [false, { notifyOthersOnDeactivation: true }],
    ]);
  },
);

describe.each(["16.0", "17.1.1"])("on iOS %s", (version) => {
  it.each([
    ["Hi how are you", 2000, "See you", "Hi how are you See you"],
    ["Thank you", 2000, "Thank", "Thank you Thank"],
    ["こんにちは", 2000, "また", "こんにちはまた"],
    [
      "Hi how are you",
      2000,
      "Hi, how are you? See you",
      "Hi, how are you? See you",
    ],
    ["twenty five", 300, "25", "25"],
  ])(
    "the partial %j, %i ms and %j give %j",
    async (first, pauseMs, second, expected) => {
      setUpSpeech({ OS: "ios", Version: version });
      const session = await startListening();
      recognizer.emitPartial(first);
      await jest.advanceTimersByTimeAsync(pauseMs);

      recognizer.emitPartial(second);

      expect(session.transcripts.at(-1)).toBe(expected);
    },
  );
});
