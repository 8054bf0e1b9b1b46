// `npm run screenshots` writes a picture of every screen state to screenshots/.

import { test } from "./fixtures";
import { visitScreenStates } from "./screen-states";

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

for (const language of ["en", "de", "ja"]) {
  for (const colorScheme of ["dark", "light"]) {
    for (const viewport of VIEWPORTS) {
      const variantName = `${language}-${colorScheme}-${viewport.width}`;

      test.describe(variantName, () => {
        test.use({
          locale: language,
          colorScheme,
          viewport,
          timezoneId: "UTC",
        });

        test("writes screenshots", async ({ page, listener }) => {
          await visitScreenStates(
            page,
            { language, port: listener.port },
            async (stateName) => {
              await page.evaluate(() => window.scrollTo(0, 0));
              await page.screenshot({
                path: `screenshots/${variantName}/${stateName}.png`,
                animations: "disabled",
              });
            },
          );
        });
      });
    }
  }
}
