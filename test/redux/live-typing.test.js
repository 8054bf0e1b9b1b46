import { transcriptAppended } from "../../src/redux/slices/draft-slice";
import { settingsChanged } from "../../src/redux/slices/settings-slice";
import {
  refillDraft,
  sendDraft,
  typeDraft,
} from "../../src/redux/thunks/draft-thunks";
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

  it("shows the end of a draft over 144", async () => {
    await app.dispatch(typeDraft(`${"a".repeat(144)}end`));

    expect(await getLaterTexts()).toEqual([`${"a".repeat(141)}end`]);
  });

  it("posts the final text as a usual message on Send", async () => {
    await app.dispatch(typeDraft("hey"));
    await app.dispatch(sendDraft());
    await app.advanceTime(10_000);

    expect(app.listener.getInputs().slice(1)).toEqual([["hey", true, true]]);
  });

  it("clears the bubble when the box is emptied", async () => {
    await app.dispatch(typeDraft(""));

    expect(await getLaterTexts()).toEqual([""]);
  });

  it("does not clear a message when the box is emptied", async () => {
    await app.dispatch(sendPhrase("Yes"));
    await app.dispatch(typeDraft(""));

    expect(await getLaterTexts()).toEqual(["Yes"]);
  });

  it("lets a queued message go first and stay for its display duration", async () => {
    await app.dispatch(sendPhrase("x".repeat(40)));
    await app.dispatch(typeDraft("hey"));
    await app.advanceTime(10_000);

    expect(app.udp.getTimeline().slice(1)).toEqual([
      [1500, "x".repeat(40)],
      [5500, "hey"],
    ]);
  });

  it.each([
    ["dictation", transcriptAppended("private")],
    ["a refill", refillDraft("private")],
    ["live typing is turned off", settingsChanged({ liveTyping: false })],
  ])("sends no more of the draft after %s", async (_title, action) => {
    await app.dispatch(typeDraft("he"));

    await app.dispatch(action);
    await app.dispatch(typeDraft("private!"));

    expect(await getLaterTexts()).toEqual([]);
  });

  it("applies again once a dictated draft is emptied", async () => {
    await app.dispatch(transcriptAppended("private"));

    await app.dispatch(typeDraft(""));
    await app.dispatch(typeDraft("new"));

    expect(await getLaterTexts()).toEqual(["new"]);
  });

  it("sends nothing of an oversized paste", async () => {
    await app.dispatch(typeDraft("x".repeat(2001)));

    expect(await getLaterTexts()).toEqual([]);
  });
});
