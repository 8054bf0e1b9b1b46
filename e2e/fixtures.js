import { test as baseTest } from "@playwright/test";

import { getServerPorts } from "../dev/ports";
import { startOscListener } from "../test/fakes/osc-listener";

export const test = baseTest.extend({
  // The relay forwards to this listener's port, so no test sends to port 9000.
  async listener({ page }, provide) {
    const listener = await startOscListener();
    await provide(listener);
    await page.close();
    listener.close();
  },
});

export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true });
}

/** The relay delivers to `listener` on loopback, regardless of the IP. */
export async function connectToListener({ page, listener }) {
  await page.goto("/");
  await getControl(page, "textbox", "IP address").fill("192.168.1.20");
  await getControl(page, "textbox", "Port").fill(String(listener.port));
  await getControl(page, "button", "Connect").click();
  await getControl(page, "tab", "Chat").waitFor();
  await waitForTapGuard(page);
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export function getResolverUrl(page, path) {
  const { resolverPort } = getServerPorts(Number(new URL(page.url()).port));
  return `http://127.0.0.1:${resolverPort}${path}`;
}

/** Sets one of the preview panel's checkboxes, such as "Wi-Fi off". */
export async function simulateCondition(page, name, isActive = true) {
  await getControl(page, "checkbox", `Simulate ${name}`).setChecked(isActive);
  await page.evaluate(() => window.scrollTo(0, 0));
}

/** Lets the double tap guard of the last press expire. */
export function waitForTapGuard(page) {
  return page.waitForTimeout(400);
}
