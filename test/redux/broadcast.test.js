import {
  intervalChanged,
  statusTextChanged,
  timerToggled,
} from "../../src/redux/slices/status-slice";
import { toastDismissed } from "../../src/redux/slices/toast-slice";
import { deleteTarget } from "../../src/redux/thunks/delete-thunks";
import { sendChatMessage } from "../../src/redux/thunks/message-thunks";
import {
  startBroadcast,
  stopBroadcast,
  updateBroadcast,
} from "../../src/redux/thunks/status-thunks";
import { connectToTarget } from "../../src/redux/thunks/target-thunks";
import { NETWORKS } from "../fakes/fake-services";
import {
  getTimestampMinutesAgo,
  OTHER_TARGET,
  TARGET,
} from "../fixtures/records";
import { launchBroadcast, launchStore } from "../harness/launch-store";

describe("refreshes", () => {
  it.each([
    [{}, [true, false]],
    [{ notifyOnRefresh: true }, [true, true]],
    [{ notifyOnRefresh: true, notifySound: false }, [false, false]],
  ])(
    "with the settings %j, Start and a refresh notify as %j",
    async (settings, expectedFlags) => {
      const app = await launchBroadcast({ settings });

      await app.advanceTime(5000);

      expect(app.listener.getInputs().map(([, , notify]) => notify)).toEqual(
        expectedFlags,
      );
    },
  );

  it("add no history row", async () => {
    const app = await launchBroadcast();

    await app.advanceTime(20_000);

    expect(app.getState().messages.items).toMatchObject([
      { text: "AFK", source: "status" },
    ]);
  });

  it("do not use an uncommitted edit", async () => {
    const app = await launchBroadcast();

    await app.dispatch(statusTextChanged("Asleep, wake m"));
    await app.advanceTime(5000);

    expect(app.listener.getTexts()).toEqual(["AFK", "AFK"]);
  });

  it("do not use an uncommitted edit after a restart", async () => {
    const app = await launchBroadcast();
    await app.dispatch(statusTextChanged("Asleep, wake m"));

    await app.restart();

    expect(app.listener.getTexts()).toEqual(["AFK", "AFK"]);
  });

  it("send an Update immediately and silently", async () => {
    const app = await launchBroadcast();
    await app.advanceTime(2000);
    await app.dispatch(statusTextChanged("Asleep"));

    await app.dispatch(updateBroadcast());

    expect(app.listener.getInputs()[1]).toEqual(["Asleep", true, false]);
  });

  it("are skipped while there is neither text nor timer", async () => {
    const app = await launchBroadcast({
      status: { text: "", showTimer: true },
    });

    await app.dispatch(timerToggled());
    await app.advanceTime(20_000);

    expect(app.listener.getTexts()).toEqual(["Online: 00:00"]);
  });

  it.each([
    ["AFK", "AFK\u0003\u001f"],
    ["x".repeat(144), `${"x".repeat(141)}…\u0003\u001f`],
  ])(
    "add the slim bubble suffix to %s within 144 units",
    async (text, expected) => {
      const app = await launchBroadcast({
        status: { text },
        settings: { slimBubble: true },
      });

      await app.advanceTime(5000);

      expect(app.listener.getTexts()).toEqual([expected, expected]);
    },
  );

  it.each([
    ["Start", "Asleep {duration}", "Nap 00:10"],
    ["the Update that added it", "AFK", "Nap 00:00"],
  ])("count {duration} from %s", async (_title, text, expected) => {
    const app = await launchBroadcast({
      status: { text, sessionStartedAt: getTimestampMinutesAgo(240) },
    });
    await app.advanceTime(602_000);
    await app.dispatch(statusTextChanged("Nap {duration}"));

    await app.dispatch(updateBroadcast());

    expect(app.listener.getTexts().at(-1)).toBe(expected);
  });

  it("apply a new interval immediately", async () => {
    const app = await launchBroadcast({ status: { intervalSec: 30 } });

    await app.dispatch(intervalChanged(3));
    await app.advanceTime(3000);

    expect(app.udp.getTimeline()[1]).toEqual([3000, "AFK"]);
  });

  it("continue when the clock is set back", async () => {
    const app = await launchBroadcast({ status: { showTimer: true } });

    jest.setSystemTime(Date.now() - 3_600_000);
    await app.advanceTime(5000);

    expect(app.udp.getTimeline()[1]).toEqual([5000, "AFK\nOnline: 00:00"]);
  });

  it("are sent to the new target after a switch", async () => {
    const app = await launchBroadcast();

    await app.dispatch(connectToTarget(OTHER_TARGET));
    await app.advanceTime(5000);

    expect(app.udp.getInputDatagrams()[1].ip).toBe("192.168.1.31");
  });
});

describe("failing refreshes", () => {
  let app;

  beforeEach(async () => {
    app = await launchBroadcast();
    app.udp.isFailing = true;
    await app.advanceTime(5000);
  });

  it("show a toast when they begin to fail", () => {
    expect(app.getState().toast.messageKey).toBe("toasts.refreshFailed");
  });

  it("show no second toast", async () => {
    await app.dispatch(toastDismissed());
    await app.advanceTime(20_000);

    expect(app.getState().toast).toBeNull();
  });

  it("do not end the broadcast", async () => {
    app.udp.isFailing = false;
    await app.advanceTime(5000);

    expect(app.udp.getTimeline()[1]).toEqual([10_000, "AFK"]);
  });
});

describe("a pause", () => {
  it("ends automatically when Wi-Fi returns, with one refresh and no backlog", async () => {
    const app = await launchBroadcast();
    await app.setNetworkType("none");
    await app.advanceTime(61_000);

    await app.setNetworkType("wifi");
    await app.advanceTime(4999);

    expect(app.udp.getTimeline().slice(1)).toEqual([[61_000, "AFK"]]);
  });

  it("begins on backgrounding", async () => {
    const app = await launchBroadcast();

    await app.setForeground(false);

    expect(app.getState().status).toMatchObject({
      state: "paused",
      foreverOn: true,
    });
  });

  it("holds a keep-awake tag", async () => {
    const app = await launchBroadcast();

    await app.setNetworkType("none");

    expect([...app.services.keepAwake.activeTags]).toEqual(["broadcast"]);
  });

  it("continues in the foreground if Wi-Fi was lost with no event", async () => {
    const app = await launchBroadcast();
    await app.setForeground(false);
    await app.advanceTime(10_000);
    app.services.network.getState = async () => NETWORKS.cellular;

    await app.setForeground(true);

    expect(app.listener.getTexts()).toEqual(["AFK"]);
  });
});

describe("ending a broadcast", () => {
  it.each([
    ["Stop", (app) => app.dispatch(stopBroadcast())],
    [
      "deleting the active target",
      (app) => app.dispatch(deleteTarget(TARGET.id)),
    ],
  ])(
    "by %s makes it idle and sends nothing more",
    async (_title, endBroadcast) => {
      const app = await launchBroadcast();

      await endBroadcast(app);
      await app.advanceTime(20_000);

      expect(app.getState().status).toMatchObject({
        state: "idle",
        foreverOn: false,
      });
      expect(app.listener.getTexts()).toEqual(["AFK"]);
    },
  );

  it("releases the keep-awake tag", async () => {
    const app = await launchBroadcast();

    await app.dispatch(stopBroadcast());

    expect(app.services.keepAwake.activeTags.size).toBe(0);
  });

  it("cancels a queued refresh", async () => {
    const app = await launchBroadcast();
    await app.advanceTime(5000);
    await app.setNetworkType("none");
    await app.setNetworkType("wifi");

    await app.dispatch(stopBroadcast());
    await app.advanceTime(5000);

    expect(app.listener.getTexts()).toHaveLength(2);
  });

  it("cancels a queued Start", async () => {
    const app = await launchStore({ stored: { status: { text: "AFK" } } });
    await app.dispatch(sendChatMessage("hello", "typed"));
    await app.dispatch(startBroadcast());

    await app.dispatch(stopBroadcast());
    await app.advanceTime(5000);

    expect(app.listener.getTexts()).toEqual(["hello"]);
  });
});
