import { screen } from "@testing-library/react-native";

import { createTextRecords } from "../fixtures/records";
import {
  fillField,
  getButton,
  getField,
  pressButton,
  pressControl,
  renderApp,
} from "../harness/render-app";

async function renderSavedStatuses(savedCount) {
  const device = await renderApp({
    url: "/status-message",
    stored: {
      status: { text: "Asleep {elapsed}" },
      savedStatuses: { items: createTextRecords(savedCount) },
    },
  });
  await pressButton("Saved statuses");
  return device;
}

it("saves the current text with its placeholders", async () => {
  const { storage } = await renderSavedStatuses(0);

  await pressButton("Save current text");

  expect(storage.readSlice("savedStatuses").items.at(-1).text).toBe(
    "Asleep {elapsed}",
  );
});

it("disables saving at 20", async () => {
  await renderSavedStatuses(20);

  expect(getButton("Save current text")).toBeDisabled();
});

it("uses a pressed status", async () => {
  await renderSavedStatuses(2);

  await pressButton("text 2");

  expect(getField("Status text")).toHaveDisplayValue("text 2");
});

it("restores unsaved text that a pressed status replaced on Undo", async () => {
  await renderSavedStatuses(2);
  await pressButton("text 2");

  await pressButton("Undo");

  expect(getField("Status text")).toHaveDisplayValue("Asleep {elapsed}");
});

it("restores oversized text that a pressed status replaced on Undo", async () => {
  await renderSavedStatuses(2);
  await pressButton("Back");
  await fillField("Status text", "x".repeat(2001));
  await pressButton("Saved statuses");
  await pressButton("text 2");

  await pressButton("Undo");

  expect(getField("Status text")).toHaveDisplayValue("x".repeat(2001));
});

it("deletes a status", async () => {
  const { storage } = await renderSavedStatuses(2);

  await pressButton("Delete text 1");

  expect(storage.readSlice("savedStatuses").items).toMatchObject([
    { text: "text 2" },
  ]);
});

it("edits a status", async () => {
  const { storage } = await renderSavedStatuses(1);
  await pressButton("Edit text 1");

  await fillField("Saved status", "Cooking");
  await pressButton("Save");

  expect(storage.readSlice("savedStatuses").items).toMatchObject([
    { id: "1", text: "Cooking" },
  ]);
});

it("fills the field from a translated starter", async () => {
  await renderApp({ url: "/status-message", languageTags: ["de-DE"] });

  await pressButton("☾ Schlafe {duration}");

  expect(screen.getByDisplayValue("☾ Schlafe {duration}")).toBeOnTheScreen();
});

it("rotates no starter for stored data with Rotate on and no statuses", async () => {
  const { listener } = await renderApp({
    url: "/status-message",
    stored: {
      status: { text: "Cooking" },
      savedStatuses: { items: [], isRotationOn: true },
    },
  });

  await pressButton("Start");

  expect(listener.getTexts()).toEqual(["Cooking"]);
});

describe("with rotation on", () => {
  beforeEach(async () => {
    await renderSavedStatuses(3);
    await pressControl("switch", "Rotate statuses");
    await pressControl("checkbox", "Include text 1 in the rotation");
    await pressButton("Back");
    await pressControl("switch", "Show online timer");
  });

  it("previews the first selected status", () => {
    expect(screen.getByText("text 2\nOnline: 00:00")).toBeOnTheScreen();
  });

  it("counts that status, not the field", () => {
    expect(screen.getByText("20 / 144")).toBeOnTheScreen();
  });
});
