import { sendChatMessage } from "../../src/redux/thunks/message-thunks";
import { sendVideoUrl } from "../../src/redux/thunks/video-thunks";
import { launchBroadcast } from "../harness/launch-store";

const VIDEO_URL = "https://video.example/a";
const PHASE_STEP_MS = 250;

it.each([
  ["one interval after a short message", "hello", 7000],
  ["after a long message's display duration", "x".repeat(100), 12_000],
])("sends the next refresh %s", async (_title, text, expectedTime) => {
  const app = await launchBroadcast();
  await app.advanceTime(2000);

  await app.dispatch(sendChatMessage(text, "typed"));
  await app.advanceTime(10_000);

  expect(app.udp.getTimeline()[2]).toEqual([expectedTime, "AFK"]);
});

it("adds no timer line to a message during a broadcast", async () => {
  const app = await launchBroadcast({ status: { showTimer: true } });
  await app.advanceTime(2000);

  await app.dispatch(sendChatMessage("hello", "typed"));

  expect(app.listener.getTexts()[1]).toBe("hello");
});

describe("after a video link", () => {
  let app;

  beforeEach(async () => {
    app = await launchBroadcast();
    await app.advanceTime(2000);
    await app.dispatch(sendVideoUrl(VIDEO_URL));
  });

  it("waits 30 s", async () => {
    await app.advanceTime(30_000);

    expect(app.udp.getTimeline()[2]).toEqual([32_000, "AFK"]);
  });

  it("waits 30 s even if a message follows", async () => {
    await app.dispatch(sendChatMessage("hello", "typed"));
    await app.advanceTime(30_000);

    expect(app.udp.getTimeline()[3]).toEqual([32_000, "AFK"]);
  });
});

describe.each([3, 5])(
  "three messages within 1 s, at an interval of %i s",
  (intervalSec) => {
    const phases = Array.from(
      { length: (intervalSec * 1000) / PHASE_STEP_MS },
      (_, index) => index * PHASE_STEP_MS,
    );

    async function getTimelineAfterBurst(phaseMs) {
      const app = await launchBroadcast({ status: { intervalSec } });
      await app.advanceTime(phaseMs);
      for (const text of ["one", "two", "three"]) {
        await app.dispatch(sendChatMessage(text, "typed"));
        await app.advanceTime(450);
      }
      await app.advanceTime(2500);
      return app.udp.getTimeline();
    }

    it.each(phases)(
      "deliver the last one from phase %i ms",
      async (phaseMs) => {
        const timeline = await getTimelineAfterBurst(phaseMs);

        expect(timeline.map(([, text]) => text).join()).toMatch(
          /^AFK,(one,|two,)?three$/,
        );
      },
    );

    it.each(phases)(
      "are at least 1,500 ms apart from phase %i ms",
      async (phaseMs) => {
        const times = (await getTimelineAfterBurst(phaseMs)).map(
          ([time]) => time,
        );

        const gaps = times.slice(1).map((time, index) => time - times[index]);
        expect(Math.min(...gaps)).toBeGreaterThanOrEqual(1500);
      },
    );
  },
);
