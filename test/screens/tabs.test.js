import { screen } from "@testing-library/react-native";
import { TabView } from "react-native-tab-view";

import { NO_TARGETS } from "../fixtures/records";
import {
  getField,
  pressButton,
  renderApp,
  restartApp,
} from "../harness/render-app";

const WIFI_BANNER_TEXT = "Join the same Wi-Fi as your game device";

it.each(["/", "/status-message", "/video"])(
  "shows the Wi-Fi banner on %s",
  async (url) => {
    await renderApp({ url, networkType: "cellular" });

    expect(screen.getByText(WIFI_BANNER_TEXT)).toBeOnTheScreen();
  },
);

it("ends a confirmed hotspot on restart", async () => {
  await renderApp({ networkType: "cellular" });
  await pressButton("I'm using this phone's hotspot");

  await restartApp();

  expect(screen.getByText(WIFI_BANNER_TEXT)).toBeOnTheScreen();
});

it("disables swiping between tabs", async () => {
  await renderApp();

  expect(screen.UNSAFE_getByType(TabView).props.swipeEnabled).toBe(false);
});

it("opens Chat for an unknown link", async () => {
  await renderApp({ url: "/unknown" });

  expect(getField("Message")).toBeOnTheScreen();
});

describe("with no target", () => {
  it.each(["/unknown", "/phrases", "/test-connection", "/name-link", "/dim"])(
    "opens Connect for a link to %s",
    async (url) => {
      await renderApp({ url, stored: NO_TARGETS });

      expect(getField("IP address")).toBeOnTheScreen();
    },
  );

  it.each(["/settings", "/instructions", "/edit-phrases", "/saved-statuses"])(
    "navigates back to Connect after a link to %s",
    async (url) => {
      await renderApp({ url, stored: NO_TARGETS });

      await pressButton("Back");

      expect(getField("IP address")).toBeOnTheScreen();
    },
  );
});
