import { settingsChanged } from "../../src/redux/slices/settings-slice";
import { stopBroadcast } from "../../src/redux/thunks/status-thunks";
import { getTimestampMinutesAgo } from "../fixtures/records";
import { launchBroadcast, launchStore } from "../harness/launch-store";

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

describe("a running service", () => {
  let app;

  beforeEach(async () => {
    app = await launchBroadcast(SERVICE_ON);
    app.services.foregroundService.stop.mockClear();
  });

  it("keeps the broadcast going in the background", async () => {
    await app.setForeground(false);
    await app.advanceTime(10_000);

    expect(app.listener.getTexts()).toHaveLength(3);
  });

  it("stays up while the broadcast waits for Wi-Fi", async () => {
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

  it("is reported to the player", () => {
    expect(app.getState().toast.messageKey).toBe("toasts.serviceRefused");
  });

  it("leaves the broadcast to pause in the background", async () => {
    await app.setForeground(false);

    expect(app.getState().status.state).toBe("paused");
  });
});
