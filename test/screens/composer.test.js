import { fireEvent, screen } from "@testing-library/react-native";

import { getTimestampMinutesAgo } from "../fixtures/records";
import {
  advanceTime,
  fillField,
  getButton,
  getField,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  runAndSettle,
  sendText,
} from "../harness/render-app";

function pressReturnKey() {
  return runAndSettle(() => fireEvent(getField("Message"), "submitEditing"));
}

describe("under default settings", () => {
  let device;

  beforeEach(async () => {
    device = await renderApp();
  });

  it("sends prepared text", async () => {
    await sendText("  cafe\u0301\r\n😀 ");

    expect(device.listener.getTexts()).toEqual(["caf\u00e9\n😀"]);
  });

  it("clears the text input on Send", async () => {
    await sendText("hello");

    expect(getField("Message")).toHaveDisplayValue("");
  });

  it("plays haptic feedback on Send", async () => {
    await sendText("hello");

    expect(device.services.haptics.playSendFeedback).toHaveBeenCalledTimes(1);
  });

  it("disables Send for whitespace", async () => {
    await fillField("Message", " \n ");

    expect(getButton("Send")).toBeDisabled();
  });

  it.each([
    [0, 0],
    [144, 1],
    [145, 0],
  ])(
    "with %i characters, the return key sends %i packets",
    async (length, expectedCount) => {
      await fillField("Message", "x".repeat(length));

      await pressReturnKey();

      expect(device.listener.getInputs()).toHaveLength(expectedCount);
    },
  );

  it("keeps the keyboard open on the return key", () => {
    expect(getField("Message")).toHaveProp("submitBehavior", "submit");
  });

  it("sets no maxLength, which would break IME composition", () => {
    expect(getField("Message")).not.toHaveProp("maxLength");
  });

  it("warns about more than nine lines without disabling Send", async () => {
    await fillField("Message", "あ".repeat(136));

    expect(screen.getByRole("alert")).toHaveTextContent(/only 9 lines/);
    expect(getButton("Send")).toBeEnabled();
  });

  it("reports that oversized text is not saved", async () => {
    await fillField("Message", "x".repeat(2001));

    expect(screen.getByRole("alert")).toHaveTextContent(
      /over 2000 characters and isn't saved/,
    );
  });

  it("keeps oversized text in the input", async () => {
    await fillField("Message", "x".repeat(2001));

    expect(getField("Message")).toHaveDisplayValue("x".repeat(2001));
  });

  it("reports the excess length beyond ten chunks", async () => {
    await fillField("Message", "x".repeat(1390));

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Too long even for 10 parts. Characters to cut: 30.",
    );
  });

  describe("after Send in parts", () => {
    beforeEach(async () => {
      await fillField("Message", `${"x".repeat(120)}. ${"y".repeat(40)}`);
      await pressButton("Send in parts");
    });

    it("shows the progress", () => {
      expect(screen.getByText("Part 1 of 2")).toBeOnTheScreen();
    });

    it("keeps the unsent part in the history on Cancel", async () => {
      await pressButton("Cancel");

      expect(getButton(/^y+, 21:42, Not sent/)).toBeOnTheScreen();
    });

    it("offers Resume after a restart", async () => {
      await restartApp({ isCrash: true });

      await pressButton("Resume");

      expect(device.listener.getTexts()[1]).toBe(`${"y".repeat(40)} (2/2)`);
    });

    it.each(["Say again", "Edit last message"])("disables %s", (name) => {
      expect(getButton(name)).toBeDisabled();
    });
  });

  it("clears the chatbox, not the draft, with a silent empty message", async () => {
    await fillField("Message", "draft");

    await pressButton("Clear chatbox");

    expect(device.listener.getInputs()).toEqual([["", true, false]]);
    expect(getField("Message")).toHaveDisplayValue("draft");
  });

  it("restores the draft after a restart", async () => {
    await fillField("Message", "unsent");
    await advanceTime(1000);

    await restartApp({ isCrash: true });

    expect(getField("Message")).toHaveDisplayValue("unsent");
  });
});

describe("with the timer on", () => {
  beforeEach(() =>
    renderApp({
      stored: {
        status: {
          showTimer: true,
          sessionStartedAt: getTimestampMinutesAgo(65),
        },
      },
    }),
  );

  it("counts the timer line", async () => {
    await fillField("Message", "hello");

    expect(screen.getByText("19 / 144")).toBeOnTheScreen();
  });

  it("reports that the timer line is added", () => {
    expect(
      screen.getByText("“Online: 01:05” is added to each message."),
    ).toBeOnTheScreen();
  });

  it("reports when the timer line does not fit", async () => {
    await fillField("Message", "x".repeat(140));

    expect(screen.getByText(/timer doesn't fit/)).toBeOnTheScreen();
  });
});

it("shows that live typing is on", async () => {
  await renderApp({ stored: { settings: { liveTyping: true } } });

  expect(screen.getByText(/^Live typing is on/)).toBeOnTheScreen();
});

describe("with live text that does not fit below a 132-unit message", () => {
  beforeEach(async () => {
    await renderApp({ stored: { settings: { liveTyping: true } } });
    await sendText("x".repeat(132));
    await advanceTime(1500);
    await fillField("Message", "and one more thing");
  });

  it("reports that live typing waits", () => {
    expect(screen.getByRole("alert")).toHaveTextContent(/^Live typing waits/);
  });

  it("reports that live typing is on after the display duration", async () => {
    await advanceTime(13_200);

    expect(screen.getByRole("alert")).toHaveTextContent(/^Live typing is on/);
  });
});

it.each([
  ["Chat", {}, ["chat"]],
  ["Chat", { keepChatAwake: false }, []],
  ["Video", {}, []],
])(
  "on the %s tab with the settings %j, holds the keep-awake tags %j",
  async (tabName, settings, expectedTags) => {
    const { services } = await renderApp({
      stored: { settings },
    });

    await openTab(tabName);

    expect([...services.keepAwake.activeTags]).toEqual(expectedTags);
  },
);

it.each([
  ["a restored draft", "private", "wifi", /^Live typing is paused/],
  ["no Wi-Fi", "", "none", /^Live typing can't send now/],
])(
  "reports that live typing is inactive with %s",
  async (_title, text, networkType, expectedText) => {
    await renderApp({
      networkType,
      stored: { settings: { liveTyping: true }, draft: { text } },
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
