import { expect } from "@playwright/test";

import { createMessageRecord } from "../test/fixtures/records";
import {
  connectToListener,
  getCenter,
  getControl,
  getResolverUrl,
  simulateCondition,
  test,
} from "./fixtures";

test.beforeEach(connectToListener);

test("sends a typed message over real UDP", async ({ page, listener }) => {
  await getControl(page, "textbox", "Message").pressSequentially("hello");
  await page.keyboard.press("Enter");

  await expect.poll(listener.getInputs).toEqual([["hello", true, true]]);
});

for (const [colorScheme, expectedColor] of [
  ["light", "rgb(185, 28, 28)"],
  ["dark", "rgb(248, 113, 113)"],
]) {
  test(`turns the counter red over 144 in the ${colorScheme} theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });

    await getControl(page, "textbox", "Message").fill("x".repeat(150));

    await expect(page.getByText("150 / 144")).toHaveCSS("color", expectedColor);
  });
}

test.describe("a real swipe on a history row", () => {
  test.beforeEach(async ({ page }) => {
    await getControl(page, "button", "Yes").click();
    await getControl(page, "button", "No").click();
    const row = page.getByRole("button", { name: /^No, .*Sent$/ });
    const { y, height } = await row.boundingBox();

    await page.mouse.move(320, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(60, y + height / 2, { steps: 15 });
    await page.mouse.up();
    await row.waitFor({ state: "detached" });
  });

  test("keeps it deleted after a reload", async ({ page }) => {
    await page.reload();

    await expect(page.getByRole("button", { name: /Sent$/ })).toHaveText([
      /^Yes/,
    ]);
  });

  test("does not refill the text input", async ({ page }) => {
    await expect(getControl(page, "textbox", "Message")).toHaveValue("");
  });
});

test("resumes a broadcast when Wi-Fi returns", async ({ page, listener }) => {
  await getControl(page, "tab", "Status").click();
  await getControl(page, "textbox", "Status text").fill("AFK");
  await getControl(page, "button", "Start").click();
  await simulateCondition(page, "Wi-Fi off");
  // Longer than the interval, so that a broadcast that did not pause would refresh.
  await page.waitForTimeout(5500);
  expect(listener.getTexts()).toEqual(["AFK"]);

  await simulateCondition(page, "Wi-Fi off", false);

  await expect.poll(listener.getTexts).toEqual(["AFK", "AFK"]);
});

test("reorders a phrase with a real drag", async ({ page }) => {
  await page.goto("/edit-phrases");
  const start = await getCenter(getControl(page, "button", "Hi!"));
  const end = await getCenter(getControl(page, "button", "No"));
  const handleX = 38;

  await page.mouse.move(handleX, start.y);
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(handleX, end.y + 15, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole("button", { name: /^(Hi!|Yes|No)$/ })).toHaveText(
    ["Yes", "No", "Hi!"],
  );
});

test("inserts a placeholder at the cursor", async ({ page }) => {
  await getControl(page, "tab", "Status").click();
  const input = getControl(page, "textbox", "Status text");
  await input.pressSequentially("()");
  await input.press("ArrowLeft");

  await getControl(page, "button", "Insert").click();
  await getControl(page, "button", "Time of day").click();

  await expect(input).toHaveValue("({time})");
});

test("has no blank row at the end of a full history", async ({ page }) => {
  const items = Array.from({ length: 50 }, (_, index) =>
    createMessageRecord(`row ${index + 1}`),
  );
  await page.addInitScript(
    (value) => localStorage.setItem("headnote:messages", value),
    JSON.stringify({ items, _persist: { version: 1 } }),
  );
  await page.reload();
  await page.getByText("row 1", { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByText("row 50")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });

  await expect(page.getByText("row 44")).toBeInViewport();
});

test("sends a link that the resolver stand-in resolved", async ({
  page,
  listener,
}) => {
  await getControl(page, "button", "Settings").click();
  await getControl(page, "textbox", "Resolver address").fill(
    getResolverUrl(page, "/ok"),
  );
  await getControl(page, "button", "Back").click();
  await getControl(page, "tab", "Video").click();
  await getControl(page, "switch", "Resolve for headset").click();

  await getControl(page, "textbox", "Video link").fill(
    "https://video.example/watch?v=abc",
  );
  await getControl(page, "button", "Send to popup").click();

  await expect
    .poll(listener.getInputs)
    .toEqual([["https://cdn.example/video.mp4", false, false]]);
});

test("does not store a half-typed resolver address on backgrounding", async ({
  page,
}) => {
  await getControl(page, "button", "Settings").click();
  await getControl(page, "textbox", "Resolver address").fill(
    "https://resolver.ex",
  );

  await page.getByText("Simulate background").click();
  await page.reload();

  await expect(getControl(page, "textbox", "Resolver address")).toHaveValue("");
});
