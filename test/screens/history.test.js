import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, TextInput } from "react-native";

import {
  createMessageRecord,
  getTimestampMinutesAgo,
} from "../fixtures/records";
import {
  advanceTime,
  fillField,
  getField,
  getHistoryRowNames,
  longPressButton,
  pressButton,
  renderApp,
  runAccessibilityAction,
  runAndSettle,
  sendText,
  setForeground,
  swipeRow,
} from "../harness/render-app";
import { spyOnRowRenders } from "../harness/row-renders";

it("shows a hint when it is empty", async () => {
  await renderApp();

  expect(screen.getByText("No messages yet.")).toBeOnTheScreen();
});

describe("with stored rows", () => {
  const ROW_NAMES = [
    "newest, 21:40, Sent",
    "middle, 21:40, Voice, Sent",
    "oldest, Yesterday, 21:42, Not sent",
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
    expect(getHistoryRowNames()).toEqual(ROW_NAMES);
  });

  it("refills the text input from a pressed row", async () => {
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

    expect(getHistoryRowNames()).toEqual(ROW_NAMES);
  });

  it("focuses the input on a refill", async () => {
    TextInput.prototype.focus.mockClear();

    await pressButton(/^middle/);

    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  });

  it("keeps a row after a short swipe", async () => {
    await swipeRow(/^middle/, -40);

    expect(getHistoryRowNames()).toEqual(ROW_NAMES);
  });

  it.each([
    [[/^middle/], "Deleted “middle”"],
    [[/^middle/, /^newest/], "Deleted 2 items"],
  ])("after swiping %s, shows the toast %j", async (rowNames, expectedText) => {
    for (const rowName of rowNames) {
      await swipeRow(rowName);
    }

    expect(screen.getByRole("alert")).toHaveTextContent(expectedText);
  });

  it("dates today's rows as yesterday after midnight", async () => {
    await advanceTime(138 * 60_000);

    expect(getHistoryRowNames()[0]).toBe("newest, Yesterday, 21:40, Sent");
  });

  describe.each([
    [
      "menu",
      (label) =>
        longPressButton(/^middle/).then(() =>
          runAndSettle(() =>
            fireEvent.press(
              screen.getAllByRole("button", { name: label }).at(-1),
            ),
          ),
        ),
    ],
    [
      "screen reader actions",
      (label) => runAccessibilityAction(/^middle/, label),
    ],
  ])("through a row's %s", (_title, runAction) => {
    it("sends it again", async () => {
      await runAction("Say again");

      expect(getHistoryRowNames()[0]).toBe("middle, 21:42, Voice, Sent");
    });

    it("saves it as a phrase", async () => {
      await runAction("Save as phrase");

      expect(screen.getByLabelText("middle")).toBeOnTheScreen();
    });

    it("deletes it", async () => {
      await runAction("Delete");

      expect(getHistoryRowNames()).toEqual([ROW_NAMES[0], ROW_NAMES[2]]);
    });
  });

  it("moves a replaced message to the top as sent on Send now", async () => {
    await pressButton("Send now");

    expect(getHistoryRowNames()).toEqual([
      "oldest, 21:42, Sent",
      ...ROW_NAMES.slice(0, 2),
    ]);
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

  it("removes the toast after a successful Retry", async () => {
    await pressButton("Retry");
    await advanceTime(1500);

    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("updates the same row on Retry", async () => {
    await pressButton("Retry");
    await advanceTime(1500);

    expect(getHistoryRowNames()).toEqual(["hello, 21:42, Sent"]);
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
    expect(getHistoryRowNames()).toEqual(["hello, 21:42, Failed"]);
  });

  it("names the cause", () => {
    expect(
      screen.getByText("Couldn't send because Wi-Fi is off."),
    ).toBeOnTheScreen();
  });
});

it("reports on foregrounding that a queued message expired in the background", async () => {
  await renderApp({ stored: { settings: { stackMessages: true } } });
  await sendText("x".repeat(144));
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
