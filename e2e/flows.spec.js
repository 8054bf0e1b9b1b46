import { expect } from "@playwright/test";

import {
  getControl,
  getResolverUrl,
  simulateCondition,
  test,
} from "./fixtures";

test.beforeEach(async ({ page, listener }) => {
  await page.goto("/");
  await getControl(page, "textbox", "IP address").fill("127.0.0.1");
  await getControl(page, "textbox", "Port").fill(String(listener.port));
  await getControl(page, "button", "Connect").click();
  await getControl(page, "tab", "Chat").waitFor();
});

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

  test("does not refill the message box", async ({ page }) => {
    await expect(getControl(page, "textbox", "Message")).toHaveValue("");
  });
});

test("resumes a broadcast when Wi-Fi returns", async ({ page, listener }) => {
  await getControl(page, "tab", "Status").click();
  await getControl(page, "textbox", "Status text").fill("AFK");
  await getControl(page, "button", "Start").click();
  await simulateCondition(page, "Wi-Fi off");
  await getControl(page, "textbox", "Status text").fill("Back");

  await simulateCondition(page, "Wi-Fi off", false);

  await expect.poll(listener.getTexts).toContain("Back");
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
