import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { connectToListener, getControl, test } from "./fixtures";
import { visitScreenStates } from "./screen-states";

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const colorScheme of ["dark", "light"]) {
  test(`no screen state has a serious axe violation in the ${colorScheme} theme`, async ({
    page,
    listener,
  }) => {
    await page.emulateMedia({ colorScheme });

    await visitScreenStates(
      page,
      { language: "en", port: listener.port },
      async (stateName) => {
        expect.soft(await findSeriousViolations(page), stateName).toEqual([]);
      },
    );
  });
}

test("has no serious axe violation after switching tabs with Chat empty", async ({
  page,
  listener,
}) => {
  await connectToListener({ page, listener });

  for (const tabName of ["Status", "Video", "Chat"]) {
    await getControl(page, "tab", tabName).click();
    expect.soft(await findSeriousViolations(page), tabName).toEqual([]);
  }
});
