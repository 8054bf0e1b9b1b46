import { typeDraft } from "../../src/redux/thunks/draft-thunks";
import {
  cancelPendingMessages,
  sendChatMessage,
  sendChunks,
} from "../../src/redux/thunks/message-thunks";
import { connectToTarget } from "../../src/redux/thunks/target-thunks";
import { OTHER_TARGET } from "../fixtures/records";
import { launchBroadcast, launchStore } from "../harness/launch-store";

const LONG_CHUNK = "x".repeat(100);
const CHUNKS = [LONG_CHUNK, "two", "three"];

it("lets no refresh come between chunks", async () => {
  const app = await launchBroadcast({ status: { intervalSec: 3 } });

  await app.dispatch(sendChunks(CHUNKS, "typed"));
  await app.advanceTime(17_500);

  expect(app.listener.getTexts()).toEqual(["AFK", ...CHUNKS, "AFK"]);
});

it("lets no live typing come between chunks", async () => {
  const app = await launchStore({ stored: { settings: { liveTyping: true } } });
  await app.dispatch(sendChunks(CHUNKS, "typed"));

  await app.dispatch(typeDraft("next"));
  await app.advanceTime(30_000);

  expect(app.listener.getTexts()).toEqual([...CHUNKS, "next"]);
});

describe("after the first chunk", () => {
  let app;

  async function getLaterRows() {
    await app.advanceTime(30_000);
    return app.getHistory().slice(1);
  }

  beforeEach(async () => {
    app = await launchStore({ stored: { status: { showTimer: true } } });
    await app.dispatch(sendChunks(CHUNKS, "typed"));
  });

  it("gives each chunk its display duration, and at least 3 s", async () => {
    await app.advanceTime(30_000);

    expect(app.udp.getTimeline()).toEqual([
      [0, LONG_CHUNK],
      [10_000, "two"],
      [13_000, "three"],
    ]);
  });

  it("plays the sound for the first chunk only", async () => {
    await app.advanceTime(30_000);

    expect(app.listener.getInputs().map(([, , notify]) => notify)).toEqual([
      true,
      false,
      false,
    ]);
  });

  it("keeps the screen on", () => {
    expect([...app.services.keepAwake.activeTags]).toEqual(["chunked-send"]);
  });

  it.each([
    ["Cancel", () => app.dispatch(cancelPendingMessages())],
    ["backgrounding", () => app.setForeground(false)],
    ["a target switch", () => app.dispatch(connectToTarget(OTHER_TARGET))],
    ["a socket error", () => Object.assign(app.udp, { isFailing: true })],
  ])(
    "keeps the unsent chunks as failed rows after %s",
    async (_title, interrupt) => {
      await interrupt();

      expect(await getLaterRows()).toEqual([
        ["two", "failed"],
        ["three", "failed"],
      ]);
      expect(app.listener.getTexts()).toEqual([LONG_CHUNK]);
    },
  );

  it("keeps the unsent chunks as replaced rows after a newer message", async () => {
    await app.dispatch(sendChatMessage("newer", "typed"));

    expect(await getLaterRows()).toEqual([
      ["two", "replaced"],
      ["three", "replaced"],
      ["newer", "sent"],
    ]);
  });
});
