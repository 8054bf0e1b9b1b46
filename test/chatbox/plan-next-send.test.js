import { joinStack } from "../../src/chatbox/message-stack";
import { planNextSend } from "../../src/chatbox/plan-next-send";
import { chatboxSlice } from "../../src/redux/slices/chatbox-slice";

const NOW_MS = 100_000;

const IDLE_STATE = {
  ...chatboxSlice.getInitialState(),
  isStacking: false,
  hasLocalNetwork: true,
  isForeground: true,
  refreshIntervalMs: null,
};

const createEntry = (text, fields) => ({
  id: text,
  kind: "message",
  text,
  ...fields,
});
const createOutbox = (...texts) => ({
  outbox: texts.map((text) => createEntry(text)),
});
const createLiveText = (text, expiresAtMs = Infinity) => ({
  pendingLiveText: { text, expiresAtMs },
});
const createDisplayed = (text, expiresAtMs = 102_000) => ({
  displayedMessages: [{ id: text, text, expiresAtMs }],
});
const createChunks = (fields) => ({
  chunkedSend: {
    chunks: [{ text: "one" }, { text: "two" }],
    sentCount: 1,
    shouldRepeat: false,
    isPaused: false,
    ...fields,
  },
});
const STACKING = { isStacking: true };
const BROADCASTING = { refreshIntervalMs: 5000 };
const LIVE_TEXT_DISPLAYED = { displayedLiveText: "private" };

/** Returns "kind: text" for a send, or else the time at which to plan again. */
function describePlan(stateParts) {
  const { send, planAtMs } = planNextSend(
    Object.assign({}, IDLE_STATE, ...stateParts),
    NOW_MS,
  );
  return send
    ? `${send.kind}: ${send.chunk?.text ?? joinStack(send.messages, send.liveText)}`
    : planAtMs;
}

describe.each([
  [
    "priority",
    [
      ["nothing is waiting", [], Infinity],
      [
        "a message precedes a chunk",
        [createOutbox("hi"), createChunks()],
        "message: hi",
      ],
      [
        "a chunk precedes live text",
        [createChunks(), createLiveText("a")],
        "chunk: two",
      ],
      [
        "live text precedes a refresh",
        [createLiveText("a"), BROADCASTING],
        "liveText: a",
      ],
      [
        "a waiting chunk blocks a refresh",
        [createChunks(), { chunkHoldUntilMs: 104_000 }, BROADCASTING],
        104_000,
      ],
      [
        "a send is in flight",
        [createOutbox("hi"), { activeSend: {} }],
        Infinity,
      ],
      [
        "the rate limit applies",
        [createOutbox("hi"), { rateLimitedUntilMs: 100_001 }],
        100_001,
      ],
      [
        "the rate limit has just expired",
        [createOutbox("hi"), { rateLimitedUntilMs: NOW_MS }],
        "message: hi",
      ],
    ],
  ],
  [
    "stacking",
    [
      [
        "it is off",
        [createDisplayed("old"), createOutbox("a", "b")],
        "message: a",
      ],
      [
        "all messages fit",
        [STACKING, createDisplayed("old"), createOutbox("a", "b")],
        "message: old\na\nb",
      ],
      [
        "a displayed message has expired",
        [STACKING, createDisplayed("old", NOW_MS), createOutbox("a")],
        "message: a",
      ],
      [
        "only the first message fits",
        [STACKING, createOutbox("a", "x".repeat(143), "b")],
        "message: a",
      ],
      [
        "the first message exceeds 144 units",
        [STACKING, createDisplayed("x".repeat(143)), createOutbox("a")],
        102_000,
      ],
      [
        "the first message exceeds nine lines",
        [STACKING, createDisplayed("あ".repeat(125)), createOutbox("a")],
        102_000,
      ],
      [
        "a single message exceeds nine lines",
        [STACKING, createOutbox("あ".repeat(144))],
        `message: ${"あ".repeat(144)}`,
      ],
      [
        "an edit is waiting",
        [
          STACKING,
          createDisplayed("old"),
          {
            outbox: [createEntry("a"), createEntry("new", { editedId: "old" })],
          },
        ],
        "message: new\na",
      ],
      [
        "a link is second",
        [
          STACKING,
          {
            outbox: [
              createEntry("a"),
              createEntry("url", { kind: "link" }),
              createEntry("b"),
            ],
          },
        ],
        "message: a",
      ],
      [
        "a link is first",
        [
          STACKING,
          createDisplayed("x".repeat(144)),
          { outbox: [createEntry("url", { kind: "link" })] },
        ],
        "link: ",
      ],
    ],
  ],
  [
    "chunks",
    [
      ["they are paused", [createChunks({ isPaused: true })], Infinity],
      [
        "one was interrupted",
        [createChunks({ shouldRepeat: true })],
        "chunk: one",
      ],
      [
        "a message is displayed",
        [createChunks(), createDisplayed("hi")],
        102_000,
      ],
      [
        "a tap requests one",
        [createChunks(), createDisplayed("hi"), { isChunkRequested: true }],
        "chunk: two",
      ],
      [
        "a tap requests one over a stacked message",
        [
          STACKING,
          createChunks(),
          createDisplayed("hi"),
          { isChunkRequested: true },
        ],
        102_000,
      ],
    ],
  ],
  [
    "live text",
    [
      [
        "it fits below a message",
        [createDisplayed("hi"), createLiveText("a")],
        "liveText: hi\na",
      ],
      [
        "it does not fit",
        [createDisplayed("x".repeat(143)), createLiveText("a")],
        102_000,
      ],
      [
        "it is extended in the background",
        [
          LIVE_TEXT_DISPLAYED,
          createLiveText("private!"),
          { isForeground: false },
        ],
        Infinity,
      ],
      [
        "it is shortened in the background",
        [LIVE_TEXT_DISPLAYED, createLiveText("priv"), { isForeground: false }],
        "liveText: ",
      ],
      [
        "it is withdrawn below a message",
        [createDisplayed("hi"), LIVE_TEXT_DISPLAYED, createLiveText("")],
        "liveText: hi",
      ],
      [
        "it is replaced by text that does not fit",
        [
          createDisplayed("hi"),
          LIVE_TEXT_DISPLAYED,
          createLiveText("x".repeat(144)),
        ],
        "liveText: hi",
      ],
      [
        "it is withdrawn with no network",
        [LIVE_TEXT_DISPLAYED, createLiveText(""), { hasLocalNetwork: false }],
        Infinity,
      ],
      [
        "its withdrawal has expired",
        [LIVE_TEXT_DISPLAYED, createLiveText("", NOW_MS)],
        Infinity,
      ],
    ],
  ],
  [
    "refresh",
    [
      ["none has been sent", [BROADCASTING], "statusRefresh: "],
      [
        "the interval is running",
        [BROADCASTING, { refreshCycleStartedAtMs: 99_000 }],
        104_000,
      ],
      [
        "a message is displayed",
        [BROADCASTING, createDisplayed("hi")],
        102_000,
      ],
      [
        "a link is being copied",
        [BROADCASTING, { linkHoldUntilMs: 120_000 }],
        120_000,
      ],
      [
        "a stacked message was sent",
        [BROADCASTING, STACKING, { lastMessageAtMs: 90_000 }],
        105_000,
      ],
    ],
  ],
])("%s", (_group, cases) => {
  it.each(cases)("when %s", (_title, stateParts, expected) => {
    expect(describePlan(stateParts)).toBe(expected);
  });
});
