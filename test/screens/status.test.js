import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { getTimestampMinutesAgo } from "../fixtures/records";
import {
  advanceTime,
  fillField,
  getButton,
  getField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  runAndSettle,
  sendLink,
  setForeground,
  setNetworkType,
  setSlider,
} from "../harness/render-app";

const RUNNING_TIMER = {
  text: "AFK",
  showTimer: true,
  sessionStartedAt: getTimestampMinutesAgo(65),
  lastForegroundAt: getTimestampMinutesAgo(1),
};

function renderStatus(status) {
  return renderApp({ url: "/status-message", stored: { status } });
}

it("disables Start with neither text nor timer", async () => {
  await renderStatus();

  expect(getButton("Start")).toBeDisabled();
});

it("sends only the timer line when the text is empty", async () => {
  const { listener } = await renderStatus();
  await pressControl("switch", "Show online timer");

  await pressButton("Start");

  expect(listener.getTexts()).toEqual(["Online: 00:00"]);
});

describe("with a running timer", () => {
  let device;

  beforeEach(async () => {
    device = await renderStatus(RUNNING_TIMER);
  });

  it("counts the timer line", () => {
    expect(screen.getByText("17 / 144")).toBeOnTheScreen();
  });

  it("updates the preview each minute", async () => {
    await advanceTime(60_000);

    expect(screen.getByText("AFK\nOnline: 01:06")).toBeOnTheScreen();
  });

  it("runs no timer until the next minute", async () => {
    await advanceTime(5000);

    await runAndSettle(() => jest.advanceTimersToNextTimer());

    expect(performance.now()).toBe(60_000);
  });

  it("previews truncated text", async () => {
    await fillField("Status text", "x".repeat(140));

    expect(
      screen.getByText(
        `${`${"x".repeat(29)}\n`.repeat(4)}${"x".repeat(13)}…\nOnline: 01:05`,
      ),
    ).toBeOnTheScreen();
  });

  it("enables Start for truncated text", async () => {
    await fillField("Status text", "x".repeat(140));

    expect(getButton("Start")).toBeEnabled();
  });

  it("disables Start with an error for oversized text", async () => {
    await fillField("Status text", "x".repeat(2001));

    expect(screen.getByRole("alert")).toHaveTextContent(/over 2000 characters/);
    expect(getButton("Start")).toBeDisabled();
  });

  it.each([
    ["Time of day", "AFK 21:42\nOnline: 01:05"],
    ["Time online", "AFK 01:05\nOnline: 01:05"],
    ["Time since this status began", "AFK 00:00\nOnline: 01:05"],
  ])(
    "inserts %s and expands it in the preview",
    async (placeholder, expectedPreview) => {
      await pressButton("Insert");
      await pressButton(placeholder);

      expect(screen.getByText(expectedPreview)).toBeOnTheScreen();
    },
  );

  it("inserts a symbol at the cursor", async () => {
    await runAndSettle(() =>
      fireEvent(getField("Status text"), "selectionChange", {
        nativeEvent: { selection: { start: 1, end: 1 } },
      }),
    );
    await pressButton("Insert");

    await pressButton("★");

    expect(getField("Status text")).toHaveDisplayValue("A★FK");
  });

  it("restarts the session on Reset", async () => {
    await pressButton("Reset");

    expect(screen.getByText("Today, 21:42")).toBeOnTheScreen();
  });

  it("keeps counting across a restart", async () => {
    await pressButton("Reset");

    await restartApp({ downtimeMs: 30 * 60_000 });
    await pressButton("Yes");

    expect(device.listener.getTexts()).toEqual(["Yes\nOnline: 00:30"]);
  });

  it.each([
    ["Reset timer", "Yes\nOnline: 00:00"],
    ["Keep counting", "Yes\nOnline: 08:05"],
  ])(
    "offers %j after seven hours of downtime",
    async (buttonName, expectedText) => {
      await restartApp({ downtimeMs: 7 * 3_600_000 });

      await pressButton(buttonName);
      await pressButton("Yes");

      expect(device.listener.getTexts()).toEqual([expectedText]);
    },
  );
});

describe("while broadcasting", () => {
  let device;

  beforeEach(async () => {
    device = await renderStatus({ text: "AFK" });
    await pressControl("switch", "Display forever");
  });

  it("turns Display forever off on Stop", async () => {
    await pressButton("Stop");

    expect(
      screen.getByRole("switch", { name: "Display forever" }),
    ).not.toBeChecked();
  });

  it("refreshes at the slider's interval", async () => {
    await setSlider("Refresh interval", 12);
    await advanceTime(12_000);

    expect(device.udp.getTimeline()[1]).toEqual([12_000, "AFK"]);
  });

  it("increments the interval on the accessibility action", async () => {
    const slider = screen.getByRole("adjustable", { name: "Refresh interval" });

    await runAndSettle(() =>
      fireEvent(slider, "accessibilityAction", {
        nativeEvent: { actionName: "increment" },
      }),
    );

    expect(slider).toHaveAccessibilityValue({ text: "6 s" });
  });

  it.each(["Status", "Chat"])(
    "does not render %s for a refresh with unchanged text",
    async (tabName) => {
      await openTab(tabName);
      await advanceTime(5000);
      device.commitCount = 0;

      await advanceTime(120_000);

      expect(device.commitCount).toBe(0);
    },
  );

  it("does not write for a refresh", async () => {
    await advanceTime(5000);
    device.storage.writeCount = 0;

    await advanceTime(120_000);

    expect(device.storage.writeCount).toBe(0);
  });

  it("disables Update with no edit", () => {
    expect(getButton("Update")).toBeDisabled();
  });

  it("marks an edit as not sent", async () => {
    await fillField("Status text", "Asleep");

    expect(screen.getByText("Not sent yet. Tap Update.")).toBeOnTheScreen();
  });

  it("sends an edit on Update", async () => {
    await fillField("Status text", "Asleep");

    await pressButton("Update");
    await advanceTime(1500);

    expect(device.listener.getTexts()).toEqual(["AFK", "Asleep"]);
  });

  describe.each([
    [
      /sends are failing$/,
      () => Object.assign(device.udp, { isFailing: true }),
    ],
    [
      /Waiting while you copy the link$/,
      () => openTab("Video").then(() => sendLink("https://video.example/a")),
    ],
    [
      /Nothing to send$/,
      async () => {
        await pressControl("switch", "Show online timer");
        await fillField("Status text", "");
        await pressButton("Update");
        await pressControl("switch", "Show online timer");
      },
    ],
  ])("with the cause %s", (expectedText, interrupt) => {
    it.each([
      ["Status", () => openTab("Status")],
      ["Chat", () => openTab("Chat")],
      [
        "the dim screen",
        () => openTab("Status").then(() => pressButton("Dim screen")),
      ],
    ])("names it on %s", async (_title, openScreen) => {
      await interrupt();
      await advanceTime(5000);

      await openScreen();

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });
  });

  it("stops with one tap on Chat", async () => {
    await openTab("Chat");

    await pressButton("Stop broadcast");
    await advanceTime(10_000);

    expect(device.listener.getTexts()).toEqual(["AFK"]);
  });

  it("shows a pause on Chat", async () => {
    await openTab("Chat");

    await setNetworkType("none");

    expect(
      screen.getByText("Status · Paused: waiting for Wi-Fi"),
    ).toBeOnTheScreen();
  });

  describe("the dim screen", () => {
    const EXIT_NAME = "Press and hold to wake the screen";

    beforeEach(() => pressButton("Dim screen"));

    it("lowers the brightness", () => {
      expect(device.services.brightness.dim).toHaveBeenCalledTimes(1);
    });

    it("shows a toast in its own dim colour", async () => {
      device.udp.isFailing = true;

      await advanceTime(5000);

      expect(screen.getByText(/isn't going out/).props.className).toContain(
        "text-on-black",
      );
    });

    it("ignores a tap", async () => {
      await pressButton(EXIT_NAME);

      expect(getButton(EXIT_NAME)).toBeOnTheScreen();
    });

    it.each([
      ["a long press", () => fireEvent(getButton(EXIT_NAME), "longPress")],
      ["the back button", () => router.back()],
      ["the app closing", () => screen.unmount()],
    ])("restores the brightness after %s", async (_title, leaveScreen) => {
      await runAndSettle(leaveScreen);

      expect(device.services.brightness.restore).toHaveBeenCalledTimes(1);
    });
  });

  it("starts the foreground service from its switch", async () => {
    await pressControl("switch", "Keep sending with the screen off");

    expect(device.services.foregroundService.start).toHaveBeenCalledTimes(1);
  });
});

it("reports that a broadcast waits for a chunked send", async () => {
  await renderStatus({ text: "AFK" });
  await pressButton("Start");
  await openTab("Chat");
  await fillField("Message", "x".repeat(200));

  await pressButton("Send in parts");
  await openTab("Status");

  expect(screen.getByText("Waiting for your long message")).toBeOnTheScreen();
});

describe("after refreshes were missed in the background", () => {
  const noticeText = /set Battery to Unrestricted/;

  beforeEach(async () => {
    await renderStatus({ text: "AFK" });
    await pressControl("switch", "Keep sending with the screen off");
    await pressButton("Start");
    await setForeground(false);
    jest.setSystemTime(Date.now() + 120_000);
    await setForeground(true);
  });

  it("names the battery setting", () => {
    expect(screen.getByText(noticeText)).toBeOnTheScreen();
  });

  it("removes the notice on OK", async () => {
    await pressButton("OK");

    expect(screen.queryByText(noticeText)).toBeNull();
  });
});
