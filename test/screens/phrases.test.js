import { screen } from "@testing-library/react-native";

import { createTextRecords } from "../fixtures/records";
import storedStateV1 from "../fixtures/stored-state-v1.json";
import {
  advanceTime,
  fillField,
  getButton,
  getField,
  longPressButton,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  runAccessibilityAction,
} from "../harness/render-app";

it("sends a phrase with one tap", async () => {
  const { listener } = await renderApp();

  await pressButton("Thank you!");

  expect(listener.getInputs()).toEqual([["Thank you!", true, true]]);
});

it("does not change the draft when a phrase is sent", async () => {
  await renderApp();
  await fillField("Message", "draft");

  await pressButton("Thank you!");

  expect(getField("Message")).toHaveDisplayValue("draft");
});

it("starts with phrases in the phone's language", async () => {
  await renderApp({ languageTags: ["ja-JP"] });

  expect(getButton("はい")).toBeOnTheScreen();
});

it("offers no new phrase at 30", async () => {
  await renderApp({
    url: "/edit-phrases",
    stored: { phrases: { items: createTextRecords(30), isCustomized: true } },
  });

  expect(screen.getByRole("alert")).toHaveTextContent(/holds up to 30/);
  expect(screen.queryByLabelText("New phrase")).toBeNull();
});

it("lists the phrases of release 1.0.0 in Mine, in their order", async () => {
  const phrases = storedStateV1["headnote:phrases"];

  await renderApp({ url: "/phrases", stored: { phrases } });

  expect(
    screen
      .getAllByRole("button")
      .slice(-5)
      .map(({ props }) => props.accessibilityLabel),
  ).toEqual([
    "Hi!",
    "Yes",
    "No",
    "Thank you!",
    "I type to talk, so give me a moment",
  ]);
});

it.each([
  ["Yes", "Yes\nはい"],
  [
    "I type to talk, so give me a moment",
    "I type to talk, so give me a moment",
  ],
])(
  "with a second language, sends the stored phrase %j as %j",
  async (text, expected) => {
    const { listener } = await renderApp({
      stored: {
        phrases: storedStateV1["headnote:phrases"],
        settings: { secondLanguage: "ja" },
      },
    });

    await pressButton(text);

    expect(listener.getTexts()).toEqual([expected]);
  },
);

it("reports that Mine is full on a long press", async () => {
  await renderApp({
    url: "/phrases",
    stored: { phrases: { items: createTextRecords(30), isCustomized: true } },
  });
  await pressControl("radio", "Boundaries");

  await longPressButton("Please stop");

  expect(screen.getByRole("alert")).toHaveTextContent(/holds up to 30/);
});

describe("the board", () => {
  let device;

  beforeEach(async () => {
    device = await renderApp();
    await pressButton("Phrases");
    await pressControl("radio", "Boundaries");
  });

  it("holds a keep-awake tag", () => {
    expect([...device.services.keepAwake.activeTags]).toEqual(["phrases"]);
  });

  it("remains open for a second phrase", async () => {
    await pressButton("Please give me some space");
    await pressButton("Please stop");
    await advanceTime(1500);

    expect(device.listener.getTexts()).toEqual([
      "Please give me some space",
      "Please stop",
    ]);
  });

  it("sends both languages after one is chosen", async () => {
    await pressButton("Second language");
    await pressControl("radio", "日本語");

    await pressButton("Please stop");

    expect(device.listener.getTexts()).toEqual(["Please stop\nやめてください"]);
  });

  it("adds a phrase to Mine once for two long presses", async () => {
    await longPressButton("Please stop");
    await longPressButton("Please stop");

    expect(device.storage.readSlice("phrases").items.slice(5)).toMatchObject([
      { text: "Please stop" },
    ]);
  });
});

describe("the editor", () => {
  let device;

  function getStoredTexts() {
    return device.storage.readSlice("phrases").items.map(({ text }) => text);
  }

  beforeEach(async () => {
    device = await renderApp();
    await pressButton("Phrases");
    await pressButton("Edit quick phrases");
  });

  it.each([
    ["Back", "Keep editing", "New phrase"],
    ["Back", "Discard", "Second language"],
    ["Edit Yes", "Keep editing", "New phrase"],
    ["Edit Yes", "Discard", "Phrase"],
  ])(
    "with unsaved text, %j and %j show the control %j",
    async (buttonName, answer, expectedLabel) => {
      await fillField("New phrase", "Follow me");

      await pressButton(buttonName);
      await pressButton(answer);

      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    },
  );

  it("does not restore a deleted default phrase at the next launch", async () => {
    await pressButton("Delete Yes");

    await restartApp();

    expect(getStoredTexts()).toEqual([
      "Hi!",
      "No",
      "Thank you!",
      "Be right back",
    ]);
  });

  it("adds a phrase that one tap sends after the next launch", async () => {
    await fillField("New phrase", " Follow me ");
    await pressButton("Add phrase");
    await restartApp();

    await pressButton("Follow me");

    expect(device.listener.getTexts()).toEqual(["Follow me"]);
  });

  it("edits a phrase", async () => {
    await pressButton("Edit Yes");

    await fillField("Phrase", "Yep");
    await pressButton("Save");

    expect(getStoredTexts()).toEqual([
      "Hi!",
      "Yep",
      "No",
      "Thank you!",
      "Be right back",
    ]);
  });

  it.each([
    ["Move up", ["Yes", "Hi!", "No"]],
    ["Move down", ["Hi!", "No", "Yes"]],
  ])(
    "after the screen reader action %j, starts with %j",
    async (actionLabel, expectedTexts) => {
      await runAccessibilityAction("Yes", actionLabel);

      expect(getStoredTexts().slice(0, 3)).toEqual(expectedTexts);
    },
  );

  it.each([
    ["over 144 characters", "x".repeat(145), /up to 144/],
    ["that already exists", "Yes", /already have/],
  ])("rejects a phrase %s", async (_title, text, expectedMessage) => {
    await fillField("New phrase", text);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(getButton("Add phrase")).toBeDisabled();
  });
});
