import { expect } from "@playwright/test";

import { getControl, simulateCondition, test } from "./fixtures";

test.beforeEach(({ page }) => page.goto("/"));

test("reaches VRChat found with one tap", async ({ page }) => {
  await page.getByRole("button", { name: "VRChat at 192.168.1.20" }).click();

  await expect(getControl(page, "button", "Change device")).toContainText(
    "VRChat found",
  );
});

test("sends to a typed address when the game is not found", async ({
  page,
  listener,
}) => {
  await simulateCondition(page, "game not found");
  await getControl(page, "textbox", "IP address").fill(
    `192.168.1.20:${listener.port}`,
  );
  await getControl(page, "button", "Connect").click();

  await getControl(page, "button", "Yes").click();

  await expect.poll(listener.getTexts).toEqual(["Yes"]);
});

test("opens Connect for an unknown route", async ({ page }) => {
  await page.goto("/unknown");

  await expect(getControl(page, "button", "Connect")).toBeVisible();
});
