import { expect } from "@playwright/test";

import {
  connectToListener,
  getControl,
  simulateCondition,
  test,
} from "./fixtures";

// The space that a keyboard leaves on a usual phone, and on the smallest.
const USUAL_VIEWPORT = { width: 390, height: 480 };
const SMALLEST_VIEWPORT = { width: 320, height: 310 };
const LONG_TEXT = "over here by the mirror ".repeat(10);

test.beforeEach(connectToListener);

async function expectFullyVisible(...locators) {
  for (const locator of locators) {
    await expect(locator).toBeInViewport({ ratio: 1 });
  }
}

async function startBroadcast(page) {
  await getControl(page, "tab", "Status").click();
  await getControl(page, "textbox", "Status text").fill("Cooking");
  await getControl(page, "switch", "Show online timer").click();
  await getControl(page, "button", "Start").click();
}

test("shows the bubble, the strip and the composer while a status runs", async ({
  page,
}) => {
  await startBroadcast(page);
  await getControl(page, "tab", "Chat").click();

  await page.setViewportSize(USUAL_VIEWPORT);

  await expectFullyVisible(
    page.getByText("Cooking Online: 00:00").first(),
    getControl(page, "button", "Yes"),
    getControl(page, "textbox", "Message"),
    getControl(page, "button", "Send"),
  );
});

test("does not move Send or the strip for a notice", async ({ page }) => {
  const getBounds = () =>
    Promise.all(
      ["Send", "Yes"].map((name) =>
        getControl(page, "button", name).boundingBox(),
      ),
    );
  const initialBounds = await getBounds();

  await simulateCondition(page, "Wi-Fi off");
  await getControl(page, "button", "Yes").click();
  await page.getByText("Couldn't send").waitFor();

  expect(await getBounds()).toEqual(initialBounds);
});

for (const isLargeText of [false, true]) {
  test(`shows a long draft's input and Send at 320 × 310 with large text ${isLargeText}`, async ({
    page,
  }) => {
    await getControl(page, "button", "Settings").click();
    await getControl(page, "switch", "Large text in Chat").setChecked(
      isLargeText,
    );
    await getControl(page, "button", "Back").click();
    await simulateCondition(page, "Wi-Fi off");
    await getControl(page, "textbox", "Message").fill(LONG_TEXT);

    await page.setViewportSize(SMALLEST_VIEWPORT);

    await expectFullyVisible(
      getControl(page, "textbox", "Message"),
      getControl(page, "button", "Send"),
      getControl(page, "button", "Send in parts"),
    );
  });
}

for (const viewport of [USUAL_VIEWPORT, SMALLEST_VIEWPORT]) {
  test(`shows the status input, Insert and the docked buttons at a height of ${viewport.height}`, async ({
    page,
  }) => {
    await startBroadcast(page);
    await getControl(page, "textbox", "Status text").fill(LONG_TEXT);

    await page.setViewportSize(viewport);

    await expectFullyVisible(
      getControl(page, "textbox", "Status text"),
      ...["Insert", "Dim screen", "Stop", "Update"].map((name) =>
        getControl(page, "button", name),
      ),
    );
  });
}
