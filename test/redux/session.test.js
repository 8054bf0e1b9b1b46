import { defaultIntervalChanged } from "../../src/redux/slices/settings-slice";
import { timerToggled } from "../../src/redux/slices/status-slice";
import { startBroadcast } from "../../src/redux/thunks/status-thunks";
import { getTimestampMinutesAgo } from "../fixtures/records";
import { launchBroadcast, launchStore } from "../harness/launch-store";

describe.each([
  ["the timer", timerToggled],
  ["forever", startBroadcast],
])("turning on %s", (_title, createAction) => {
  it("starts a session if there is none", async () => {
    const app = await launchStore({ stored: { status: { text: "AFK" } } });

    await app.dispatch(createAction());

    expect(app.getState().status.sessionStartedAt).toBe(
      getTimestampMinutesAgo(0),
    );
  });

  it("keeps a running session", async () => {
    const sessionStartedAt = getTimestampMinutesAgo(65);
    const app = await launchStore({
      stored: { status: { text: "AFK", sessionStartedAt } },
    });

    await app.dispatch(createAction());

    expect(app.getState().status.sessionStartedAt).toBe(sessionStartedAt);
  });
});

it.each([
  [10, [["AFK", true, false]]],
  [11, []],
])(
  "%i minutes after the last foreground, a stored broadcast sends %j at launch",
  async (minuteCount, expectedInputs) => {
    const lastForegroundAt = getTimestampMinutesAgo(minuteCount);

    const app = await launchStore({
      stored: {
        status: {
          text: "AFK",
          state: "paused",
          foreverOn: true,
          lastForegroundAt,
        },
      },
    });

    expect(app.listener.getInputs()).toEqual(expectedInputs);
  },
);

it.each([
  [360, false],
  [361, true],
])(
  "after %i minutes in the background, the timer reset offer is %s",
  async (minuteCount, expected) => {
    const app = await launchStore();
    await app.dispatch(timerToggled());
    await app.setForeground(false);
    await app.advanceTime(minuteCount * 60_000);

    await app.setForeground(true);

    expect(app.getState().status.isResetOffered).toBe(expected);
  },
);

describe("changing the default interval", () => {
  it.each([
    ["changes an idle status", launchStore, 12],
    ["leaves a running broadcast alone", launchBroadcast, 5],
  ])("%s", async (_title, launch, expectedIntervalSec) => {
    const app = await launch();

    await app.dispatch(defaultIntervalChanged(12));

    expect(app.getState().status.intervalSec).toBe(expectedIntervalSec);
  });
});
