const { defineConfig } = require("@playwright/test");

const { getServerPorts } = require("./dev/ports");
const { findChromium } = require("./scripts/find-chromium");

// Not the ports of `npm run dev`, so that both can run at once.
const PREVIEW_PORT = 8091;

module.exports = defineConfig({
  testDir: "./e2e",
  // The first page load waits for Metro to build the bundle.
  timeout: 420_000,
  expect: { timeout: 10_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  projects: [
    { name: "e2e", testMatch: "*.spec.js" },
    { name: "screenshots", testMatch: "screenshots.js" },
  ],
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: `node dev/servers/index.js --preview-port ${PREVIEW_PORT} --simulator-port 0`,
      port: getServerPorts(PREVIEW_PORT).resolverPort,
    },
    {
      command: `expo start dev --localhost --port ${PREVIEW_PORT}`,
      port: PREVIEW_PORT,
      timeout: 120_000,
      env: {
        // Turns off file watching, so that an edit cannot reload a running test.
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_BONJOUR: "0",
        EXPO_UNSTABLE_HEADLESS: "1",
      },
    },
  ],
});
