import { screen, within } from "@testing-library/react-native";
import { TextInput } from "react-native";

import { ChatboxBubble } from "../../src/components/chatbox-bubble";
import { createMessageRecord } from "../fixtures/records";
import {
  advanceTime,
  fillField,
  getButton,
  getField,
  getHistoryRowNames,
  pressButton,
  renderApp,
  restartApp,
  sendText,
  swipeRow,
} from "../harness/render-app";

function getBubbleText() {
  return within(screen.UNSAFE_getByType(ChatboxBubble)).getByText(/./).props
    .children;
}

describe("before the first send", () => {
  beforeEach(() => renderApp());

  it("shows the empty state", () => {
    expect(getBubbleText()).toBe("What you send shows here");
  });

  it.each(["Say again", "Edit last message"])("disables %s", (name) => {
    expect(getButton(name)).toBeDisabled();
  });
});

it("repeats the newest sent chat message, not a newer status or failure", async () => {
  const items = [
    createMessageRecord("AFK", { source: "status" }),
    createMessageRecord("lost", { result: "failed" }),
    createMessageRecord("hello"),
  ];
  const { listener } = await renderApp({ stored: { messages: { items } } });

  await pressButton("Say again");

  expect(listener.getInputs()).toEqual([["hello", true, true]]);
});

it("shows the game's line breaks", async () => {
  await renderApp();

  await sendText("W".repeat(20));

  expect(getBubbleText()).toBe(`${"W".repeat(16)}\nWWWW`);
});

it("shows live text", async () => {
  await renderApp({ stored: { settings: { liveTyping: true } } });

  await fillField("Message", "he");

  expect(getBubbleText()).toBe("he");
});

describe("after a send", () => {
  let device;

  beforeEach(async () => {
    device = await renderApp();
    await sendText("teh");
  });

  it("shows its time", () => {
    expect(screen.getByText("Last sent · 21:42")).toBeOnTheScreen();
  });

  it("reports that a message is waiting", async () => {
    await sendText("next");

    expect(screen.getByText("Waiting to send: 1")).toBeOnTheScreen();
  });

  describe("and a failure", () => {
    beforeEach(async () => {
      device.udp.isFailing = true;
      await sendText("next");
      await advanceTime(1500);
    });

    it("reports that a send failed", () => {
      expect(screen.getByText("Latest send failed")).toBeOnTheScreen();
    });

    it("does not show the failed text", () => {
      expect(getBubbleText()).toBe("teh");
    });
  });

  it("shows the cleared state", async () => {
    await pressButton("Clear chatbox");
    await advanceTime(1500);

    expect(getBubbleText()).toBe("You cleared the chatbox");
  });

  it("does not offer an older message after the last one's row is deleted", async () => {
    await sendText("next");
    await advanceTime(1500);

    await swipeRow(/^next/);

    expect(getButton("Say again")).toBeDisabled();
  });

  describe("and the offer on a replaced message's toast", () => {
    beforeEach(async () => {
      await sendText("two");
      await sendText("three");
      await pressButton("Turn on stacking and send it");
      await advanceTime(1500);
    });

    it("turns Stack messages on", () => {
      expect(
        screen.getByRole("switch", { name: "Stack messages" }),
      ).toBeChecked();
    });

    it("sends the replaced message", () => {
      expect(device.listener.getTexts()[1]).toBe("teh\nthree\ntwo");
    });
  });

  describe("during an edit that displaced a draft", () => {
    async function sendEdit() {
      await sendText("the");
      await advanceTime(10_000);
    }

    beforeEach(async () => {
      await fillField("Message", "draft");
      TextInput.prototype.focus.mockClear();
      await pressButton("Edit last message");
    });

    it("has the message in the input", () => {
      expect(getField("Message")).toHaveDisplayValue("teh");
    });

    it("has focused the input", () => {
      expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
    });

    it("sends the correction silently", async () => {
      await sendEdit();

      expect(device.listener.getInputs()[1]).toEqual(["the", true, false]);
    });

    it("updates the original row", async () => {
      await sendEdit();

      expect(getHistoryRowNames()).toEqual(["the, 21:42, Sent"]);
    });

    it("adds a separate row for a failed edit", async () => {
      device.udp.isFailing = true;

      await sendEdit();

      expect(getHistoryRowNames()).toEqual([
        "the, 21:42, Failed",
        "teh, 21:42, Sent",
      ]);
    });

    describe.each([
      ["Send", sendEdit],
      ["Cancel edit", () => pressButton("Cancel edit")],
      ["Send and a restart", () => sendEdit().then(restartApp)],
    ])("and %s", (_title, endEdit) => {
      beforeEach(endEdit);

      it("does not restore the draft automatically", () => {
        expect(getField("Message")).toHaveDisplayValue("");
      });

      it("restores the draft on Undo", async () => {
        await pressButton("Undo");

        expect(getField("Message")).toHaveDisplayValue("draft");
      });
    });
  });
});
