import { screen } from "@testing-library/react-native";

import { getTimestampMinutesAgo } from "../fixtures/records";
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  renderApp,
  sendText,
  setForeground,
  setNetworkType,
} from "../harness/render-app";

async function renderBroadcast(status) {
  const device = await renderApp({ stored: { status } });
  await openTab("Status");
  await fillField("Status text", "AFK");
  await pressButton("Start");
  return device;
}

it("check 7: repeats the status with the timer line every 5 s", async () => {
  const { udp } = await renderBroadcast({
    showTimer: true,
    sessionStartedAt: getTimestampMinutesAgo(65),
  });

  await advanceTime(10_000);

  expect(udp.getTimeline()).toEqual([
    [0, "AFK\nOnline: 01:05"],
    [5000, "AFK\nOnline: 01:05"],
    [10_000, "AFK\nOnline: 01:05"],
  ]);
});

describe("check 8", () => {
  it("pauses and stops sending when Wi-Fi disconnects", async () => {
    const { listener } = await renderBroadcast();

    await setNetworkType("none");
    await advanceTime(20_000);

    expect(screen.getByText("Paused: waiting for Wi-Fi")).toBeOnTheScreen();
    expect(listener.getTexts()).toEqual(["AFK"]);
  });

  it("resumes in the foreground with Wi-Fi on", async () => {
    const { udp } = await renderBroadcast();
    await setNetworkType("none");
    await setForeground(false);
    await advanceTime(22_000);

    await setNetworkType("wifi");
    await setForeground(true);
    await advanceTime(5000);

    expect(screen.getByText("Broadcasting")).toBeOnTheScreen();
    expect(udp.getTimeline()).toEqual([
      [0, "AFK"],
      [22_000, "AFK"],
      [27_000, "AFK"],
    ]);
  });
});

it("check 9: delivers only the last of three queued messages, 1.5 s after the status", async () => {
  const { udp } = await renderBroadcast();
  await openTab("Chat");

  for (const text of ["one", "two", "three"]) {
    await sendText(text);
    await advanceTime(300);
  }
  await advanceTime(2000);

  expect(udp.getTimeline()).toEqual([
    [0, "AFK"],
    [1500, "three"],
  ]);
});
