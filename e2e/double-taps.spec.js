import { expect } from "@playwright/test";

import {
  connectToListener,
  getCenter,
  getControl,
  simulateCondition,
  test,
  waitForTapGuard,
} from "./fixtures";

test.beforeEach(connectToListener);

/** Taps one point twice. performance.now() is frozen, so the guard cannot expire between the taps. */
async function tapTwice(page, buttonName) {
  const { x, y } = await getCenter(getControl(page, "button", buttonName));
  await waitForTapGuard(page);
  await page.evaluate(() => {
    const nowMs = performance.now();
    performance.now = () => nowMs;
  });
  await page.mouse.click(x, y);
  await page.waitForTimeout(150);
  await page.mouse.click(x, y);
  await page.evaluate(() => delete performance.now);
}

test("does not refill from the row that replaces Retry", async ({ page }) => {
  await simulateCondition(page, "send failure");
  await getControl(page, "button", "Yes").click();

  await tapTwice(page, "Retry");

  await expect(getControl(page, "textbox", "Message")).toHaveValue("");
});

test("does not restart a broadcast after Stop", async ({ page }) => {
  await getControl(page, "tab", "Status").click();
  await getControl(page, "button", "AFK").click();
  await getControl(page, "button", "Start").click();

  await tapTwice(page, "Stop");

  await expect(getControl(page, "switch", "Display forever")).not.toBeChecked();
});

test("deletes one phrase", async ({ page }) => {
  await page.goto("/edit-phrases");

  await tapTwice(page, "Delete Yes");

  await expect(page.getByRole("button", { name: /^Delete/ })).toHaveCount(4);
});
