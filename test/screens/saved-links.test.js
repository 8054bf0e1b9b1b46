import { screen } from "@testing-library/react-native";

import { createLinkRecord } from "../fixtures/records";
import {
  fillField,
  getButton,
  getField,
  getHeadings,
  longPressButton,
  pressButton,
  renderApp,
  runAccessibilityAction,
} from "../harness/render-app";

const MOVIE_URL = "https://files.example/movie.mp4";
const ROW_NAME = "Movie night, files.example/movie.mp4";

it("refuses a 21st saved link", async () => {
  const items = Array.from({ length: 20 }, (_, index) => ({
    id: String(index),
    originalUrl: `https://video.example/${index}`,
  }));
  await renderApp({ url: "/video", stored: { savedLinks: { items } } });
  await fillField("Video link", MOVIE_URL);

  await pressButton("Save link");

  expect(screen.getByRole("alert")).toHaveTextContent(/holds up to 20/);
});

describe("a saved and named link", () => {
  let device;

  const getSavedLinks = () => device.storage.readSlice("savedLinks").items;

  beforeEach(async () => {
    device = await renderApp({
      url: "/video",
      stored: {
        videoLinks: { items: [createLinkRecord("https://video.example/a")] },
      },
    });
    await fillField("Video link", MOVIE_URL);
    await pressButton("Save link");
    await fillField("Name", "Movie night");
    await pressButton("Save");
  });

  it("is not sent", () => {
    expect(device.listener.getInputs()).toEqual([]);
  });

  it("is listed above the recent links", () => {
    expect(getHeadings()).toEqual(["Saved links", "Recent links"]);
  });

  it("is sent by its action", async () => {
    await runAccessibilityAction(ROW_NAME, "Send to popup");

    expect(device.listener.getInputs()).toEqual([[MOVIE_URL, false, false]]);
  });

  it("is renamed from its menu", async () => {
    await longPressButton(ROW_NAME);
    await pressButton("Rename");

    await fillField("Name", "Finale");
    await pressButton("Save");

    expect(getButton(/^Finale,/)).toBeOnTheScreen();
  });

  it("fills the status field from its menu", async () => {
    await longPressButton(ROW_NAME);

    await pressButton("Use as status");

    expect(getField("Status text")).toHaveDisplayValue(
      "Now playing: Movie night",
    );
  });

  it("is deleted by its action", async () => {
    await runAccessibilityAction(ROW_NAME, "Delete");

    expect(getSavedLinks()).toEqual([]);
  });

  it("is kept by Clear all history", async () => {
    await pressButton("Settings");
    await pressButton("Clear all history");

    await pressButton("Clear");

    expect(getSavedLinks()).toMatchObject([
      { originalUrl: MOVIE_URL, name: "Movie night" },
    ]);
  });
});
