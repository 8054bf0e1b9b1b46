import { screen } from "@testing-library/react-native";

import { createTextRecords } from "../fixtures/records";
import {
  fillField,
  getButton,
  getField,
  pressButton,
  renderApp,
  restartApp,
} from "../harness/render-app";

it("sends a phrase and leaves the draft alone", async () => {
  const { listener } = await renderApp();
  await fillField("Message", "draft");

  await pressButton("Thank you!");

  expect(listener.getInputs()).toEqual([["Thank you!", true, true]]);
  expect(getField("Message")).toHaveDisplayValue("draft");
});

it("starts with phrases in the phone's language", async () => {
  await renderApp({ languageTags: ["ja-JP"] });

  expect(getButton("はい")).toBeOnTheScreen();
});

it("offers no new phrase at 30", async () => {
  await renderApp({
    url: "/phrases",
    stored: { phrases: { items: createTextRecords(30), isCustomized: true } },
  });

  expect(screen.getByRole("alert")).toHaveTextContent(/holds up to 30/);
  expect(screen.queryByLabelText("New phrase")).toBeNull();
});

describe("the editor", () => {
  let device;

  function getStoredTexts() {
    return device.storage.readSlice("phrases").items.map(({ text }) => text);
  }

  beforeEach(async () => {
    device = await renderApp();
    await pressButton("Edit quick phrases");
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
    ["Move Yes up", ["Yes", "Hi!", "No"]],
    ["Move Yes down", ["Hi!", "No", "Yes"]],
    ["Delete Yes", ["Hi!", "No", "Thank you!"]],
  ])("after %j, starts with %j", async (buttonName, expectedTexts) => {
    await pressButton(buttonName);

    expect(getStoredTexts().slice(0, 3)).toEqual(expectedTexts);
  });

  it.each([
    ["over 144 characters", "x".repeat(145), /up to 144/],
    ["that already exists", "Yes", /already have/],
  ])("rejects a phrase %s", async (_title, text, expectedMessage) => {
    await fillField("New phrase", text);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(getButton("Add phrase")).toBeDisabled();
  });
});
