import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import {
  createMessageRecord,
  getTimestampMinutesAgo,
} from "../fixtures/records";
import {
  advanceTime,
  fillField,
  getButton,
  getField,
  pressButton,
  renderApp,
  runAndSettle,
  sendText,
  setForeground,
  swipeRow,
} from "../harness/render-app";
import { spyOnRowRenders } from "../harness/row-renders";

function getRowNames() {
  return screen
    .queryAllByHintText("Puts this text in the message box")
    .map((row) => row.props.accessibilityLabel);
}

it("shows a hint when it is empty", async () => {
  await renderApp();

  expect(screen.getByText("No messages yet.")).toBeOnTheScreen();
});

describe("with stored rows", () => {
  const ROW_NAMES = [
    "newest, 21:40, Sent",
    "middle, 21:40, Voice, Sent",
    "oldest, Yesterday, 21:42, Replaced",
  ];

  beforeEach(() => {
    const items = [
      createMessageRecord("newest"),
      createMessageRecord("middle", { source: "voice" }),
      createMessageRecord("oldest", {
        result: "replaced",
        sentAt: getTimestampMinutesAgo(24 * 60),
      }),
    ];
    return renderApp({ stored: { messages: { items } } });
  });

  it("names each row by its text, time, source and result", () => {
    expect(getRowNames()).toEqual(ROW_NAMES);
  });

  it("refills the box from a pressed row", async () => {
    await pressButton(/^middle/);

    expect(getField("Message")).toHaveDisplayValue("middle");
  });

  it("restores a draft that a refill replaced on Undo", async () => {
    await fillField("Message", "draft");
    await pressButton(/^middle/);

    await pressButton("Undo");

    expect(getField("Message")).toHaveDisplayValue("draft");
  });

  it("reinserts a deleted row at its index on Undo", async () => {
    await swipeRow(/^middle/);

    await pressButton("Undo");

    expect(getRowNames()).toEqual(ROW_NAMES);
  });

  it("deletes a row through its screen reader action", async () => {
    await runAndSettle(() =>
      fireEvent(getButton(/^newest/), "accessibilityAction", {
        nativeEvent: { actionName: "delete" },
      }),
    );

    expect(getRowNames()).toEqual(ROW_NAMES.slice(1));
  });

  it("sends a replaced message on Send now", async () => {
    await pressButton("Send now");

    expect(getRowNames()).toContain("oldest, 21:42, Sent");
  });
});

describe("after a failed send", () => {
  const TOAST_TEXT = "Couldn't send. Check your Wi-Fi and try again.";

  beforeEach(async () => {
    const { udp } = await renderApp();
    AccessibilityInfo.announceForAccessibility.mockClear();
    udp.isFailing = true;
    await sendText("hello");
    udp.isFailing = false;
  });

  it("shows a toast", () => {
    expect(screen.getByRole("alert")).toHaveTextContent(TOAST_TEXT);
  });

  it("announces the toast to screen readers", () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      TOAST_TEXT,
    );
  });

  it("updates the same row on Retry", async () => {
    await pressButton("Retry");
    await advanceTime(1500);

    expect(getRowNames()).toEqual(["hello, 21:42, Sent"]);
  });
});

describe("with Wi-Fi off", () => {
  let device;

  beforeEach(async () => {
    device = await renderApp({ networkType: "cellular" });
    await sendText("hello");
  });

  it("sends no packet and fails the row", () => {
    expect(device.listener.packets).toEqual([]);
    expect(getRowNames()).toEqual(["hello, 21:42, Failed"]);
  });

  it("names the cause", () => {
    expect(
      screen.getByText("Couldn't send because Wi-Fi is off."),
    ).toBeOnTheScreen();
  });
});

it("tells a returning player that backgrounding stopped a queued message", async () => {
  await renderApp();
  await sendText("first");
  await sendText("second");
  await setForeground(false);
  await advanceTime(60_000);

  await setForeground(true);

  expect(screen.getByRole("alert")).toHaveTextContent(/didn't go out/);
});

it("renders no row for a keystroke", async () => {
  const rowRenders = spyOnRowRenders();
  await renderApp({
    stored: { messages: { items: [createMessageRecord("hello")] } },
  });
  expect(rowRenders).toHaveBeenCalled();
  rowRenders.mockClear();

  await fillField("Message", "h");

  expect(rowRenders).not.toHaveBeenCalled();
});
