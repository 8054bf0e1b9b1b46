import { transcriptAppended } from "../../src/redux/slices/draft-slice";
import { settingsChanged } from "../../src/redux/slices/settings-slice";
import {
  refillDraft,
  sendDraft,
  typeDraft,
} from "../../src/redux/thunks/draft-thunks";
import { clearChatbox } from "../../src/redux/thunks/message-thunks";
import { sendPhrase } from "../../src/redux/thunks/phrase-thunks";
import { launchBroadcast, launchStore } from "../harness/launch-store";

const LIVE_TYPING_ON = { settings: { liveTyping: true } };

it("is off by default", async () => {
  const app = await launchStore();

  await app.dispatch(typeDraft("hello"));

  expect(app.listener.getInputs()).toEqual([]);
});

it("does not apply to a restored draft", async () => {
  const app = await launchStore({
    stored: { ...LIVE_TYPING_ON, draft: { text: "private" } },
  });

  await app.dispatch(typeDraft("private!"));

  expect(app.listener.getInputs()).toEqual([]);
});

it("does not apply to a draft that began before it was turned on", async () => {
  const app = await launchStore();
  await app.dispatch(typeDraft("private words"));
  await app.dispatch(settingsChanged({ liveTyping: true }));

  await app.dispatch(typeDraft("private word"));

  expect(app.listener.getInputs()).toEqual([]);
});

it("sends nothing of a 600-unit paste", async () => {
  const app = await launchStore({ stored: LIVE_TYPING_ON });

  await app.dispatch(typeDraft("x".repeat(600)));

  expect(app.listener.getInputs()).toEqual([]);
});

it("defers refreshes while the player types", async () => {
  const app = await launchBroadcast(LIVE_TYPING_ON);

  for (const text of ["a", "ab", "abc"]) {
    await app.advanceTime(4000);
    await app.dispatch(typeDraft(text));
  }
  await app.advanceTime(5000);

  expect(app.listener.getTexts()).toEqual(["AFK", "a", "ab", "abc", "AFK"]);
});

describe("after the first keystroke", () => {
  let app;

  async function getLaterTexts() {
    await app.advanceTime(30_000);
    return app.listener.getTexts().slice(1);
  }

  beforeEach(async () => {
    app = await launchStore({ stored: LIVE_TYPING_ON });
    await app.dispatch(typeDraft("h"));
  });

  it("has sent the draft silently", () => {
    expect(app.listener.getInputs()).toEqual([["h", true, false]]);
  });

  it("has added no history row", () => {
    expect(app.getHistory()).toEqual([]);
  });

  it("sends only the latest draft at the rate limit", async () => {
    await app.dispatch(typeDraft("he"));
    await app.dispatch(typeDraft("hey"));
    await app.advanceTime(5000);

    expect(app.udp.getTimeline().slice(1)).toEqual([[1500, "hey"]]);
  });

  it("withdraws the text when the app is backgrounded 300 ms after the input is emptied", async () => {
    await app.dispatch(typeDraft(""));
    await app.advanceTime(300);

    await app.setForeground(false);

    expect(await getLaterTexts()).toEqual([""]);
  });

  it.each([
    [59_000, [""]],
    [60_000, []],
  ])(
    "emptied with no Wi-Fi for %i ms, sends %j",
    async (offlineMs, expectedTexts) => {
      await app.setNetworkType("none");
      await app.dispatch(typeDraft(""));
      await app.advanceTime(offlineMs);

      await app.setNetworkType("wifi");

      expect(await getLaterTexts()).toEqual(expectedTexts);
    },
  );

  it("repeats a withdrawal that failed", async () => {
    app.udp.isFailing = true;
    await app.dispatch(typeDraft(""));
    await app.advanceTime(2000);

    app.udp.isFailing = false;

    expect(await getLaterTexts()).toEqual([""]);
  });

  it("writes nothing for a keystroke", async () => {
    await app.advanceTime(5000);
    app.storage.writeCount = 0;

    await app.dispatch(typeDraft("he"));

    expect(app.storage.writeCount).toBe(0);
  });

  it("sends the final text as a chat message on Send", async () => {
    await app.dispatch(typeDraft("hey"));
    await app.dispatch(sendDraft());
    await app.advanceTime(10_000);

    expect(app.listener.getInputs().slice(1)).toEqual([["hey", true, true]]);
  });

  it("clears the bubble when the text input is emptied", async () => {
    await app.dispatch(typeDraft(""));

    expect(await getLaterTexts()).toEqual([""]);
  });

  it("does not clear a message when the text input is emptied", async () => {
    await app.dispatch(sendPhrase("Yes"));
    await app.dispatch(typeDraft(""));

    expect(await getLaterTexts()).toEqual(["Yes"]);
  });

  it("sends a queued message first, and the live text below it", async () => {
    await app.dispatch(sendPhrase("x".repeat(40)));
    await app.dispatch(typeDraft("hey"));
    await app.advanceTime(10_000);

    expect(app.udp.getTimeline().slice(1)).toEqual([
      [1500, "x".repeat(40)],
      [3000, `${"x".repeat(40)}\nhey`],
    ]);
  });

  it.each([
    ["dictation", transcriptAppended("private")],
    ["a refill", refillDraft("private")],
    ["live typing is turned off", settingsChanged({ liveTyping: false })],
    ["Clear chatbox", clearChatbox()],
    ["a change past 144", typeDraft("x".repeat(145))],
    ["an oversized paste", typeDraft("x".repeat(2001))],
  ])(
    "empties the bubble for the rest of the draft after %s",
    async (_title, action) => {
      await app.dispatch(typeDraft("he"));

      await app.dispatch(action);
      await app.dispatch(typeDraft("private!"));

      expect(await getLaterTexts()).toEqual([""]);
    },
  );

  it("applies again once a dictated draft is emptied", async () => {
    await app.dispatch(transcriptAppended("private"));

    await app.dispatch(typeDraft(""));
    await app.dispatch(typeDraft("new"));

    expect(await getLaterTexts()).toEqual(["new"]);
  });
});
