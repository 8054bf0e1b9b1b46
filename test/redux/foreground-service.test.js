import { settingsChanged } from "../../src/redux/slices/settings-slice";
import {
  startBroadcast,
  stopBroadcast,
} from "../../src/redux/thunks/status-thunks";
import { createClockService } from "../../src/services/clock";
import { getTimestampMinutesAgo } from "../fixtures/records";
import {
  launchBroadcast,
  launchStore,
  launchStoreOnDevice,
} from "../harness/launch-store";
import { startTestDevice } from "../harness/test-device";

const SERVICE_ON = { settings: { sendInBackground: true } };

it("does not start under default settings", async () => {
  const { services } = await launchBroadcast();

  expect(services.foregroundService.start).not.toHaveBeenCalled();
});

it("waits for the foreground when the app launches in the background", async () => {
  const status = {
    text: "AFK",
    state: "paused",
    foreverOn: true,
    lastForegroundAt: getTimestampMinutesAgo(1),
  };
  const app = await launchStore({
    stored: { ...SERVICE_ON, status },
    isForeground: false,
  });
  expect(app.services.foregroundService.start).not.toHaveBeenCalled();

  await app.setForeground(true);

  expect(app.services.foregroundService.start).toHaveBeenCalledTimes(1);
});

it("refreshes in the background while setTimeout is frozen", async () => {
  const device = await startTestDevice({
    stored: { ...SERVICE_ON, status: { text: "AFK" } },
  });
  device.services.clock = createClockService();
  const app = await launchStoreOnDevice(device);
  const frozenSetTimeout = jest
    .spyOn(globalThis, "setTimeout")
    .mockReturnValue(0);
  await app.dispatch(startBroadcast());

  await app.setForeground(false);
  await app.advanceTime(10_000);
  frozenSetTimeout.mockRestore();

  expect(app.udp.getTimeline()).toEqual([
    [0, "AFK"],
    [5000, "AFK"],
    [10_000, "AFK"],
  ]);
});

describe("a running service", () => {
  let app;

  beforeEach(async () => {
    app = await launchBroadcast(SERVICE_ON);
    app.services.foregroundService.stop.mockClear();
  });

  it("continues the broadcast in the background", async () => {
    await app.setForeground(false);
    await app.advanceTime(10_000);

    expect(app.listener.getTexts()).toHaveLength(3);
  });

  it.each([
    ["on time", () => app.advanceTime(120_000), false],
    ["suspended", () => jest.setSystemTime(Date.now() + 120_000), true],
  ])(
    "detects whether refreshes that were %s were missed",
    async (_title, advanceClock, expected) => {
      await app.setForeground(false);
      await advanceClock();

      await app.setForeground(true);

      expect(app.getState().device.hasMissedRefreshes).toBe(expected);
    },
  );

  it.each([true, false])(
    "an hour after an exit with isCrash %s, reports missed refreshes to match",
    async (isCrash) => {
      await app.setForeground(false);

      const newApp = await app.restart({ isCrash, downtimeMs: 3_600_000 });

      expect(newApp.getState().device.hasMissedRefreshes).toBe(isCrash);
    },
  );

  it("is not stopped while the broadcast waits for Wi-Fi", async () => {
    await app.setForeground(false);
    await app.setNetworkType("none");

    expect(app.services.foregroundService.stop).not.toHaveBeenCalled();
  });

  it.each([
    ["Stop", stopBroadcast()],
    ["its switch", settingsChanged({ sendInBackground: false })],
  ])("is stopped by %s", async (_title, action) => {
    await app.dispatch(action);

    expect(app.services.foregroundService.stop).toHaveBeenCalledTimes(1);
  });

  it("sends nothing after the app shuts down", async () => {
    app.shutDownApp();
    await app.advanceTime(10_000);

    expect(app.listener.getTexts()).toHaveLength(1);
  });
});

describe("a refused service", () => {
  let app;

  beforeEach(async () => {
    app = await launchBroadcast();
    app.services.foregroundService.start.mockRejectedValue(
      new Error("Start refused"),
    );
    await app.dispatch(settingsChanged({ sendInBackground: true }));
  });

  it("shows a toast", () => {
    expect(app.getState().toast.messageKey).toBe("toasts.serviceRefused");
  });

  it("does not prevent the pause in the background", async () => {
    await app.setForeground(false);

    expect(app.getState().status.state).toBe("paused");
  });
});
