import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { NO_TARGETS } from "../fixtures/records";
import { renderApp } from "../harness/render-app";

it.each([
  ["Found on this Wi-Fi", "android", { stored: NO_TARGETS }],
  ["Keep sending with the screen off", "android", { url: "/status-message" }],
  [/^Headnote must stay open/, "ios", { url: "/status-message" }],
])("shows %s only on %s", async (text, platform, options) => {
  await renderApp(options);

  expect(screen.queryAllByText(text)).toHaveLength(
    Platform.OS === platform ? 1 : 0,
  );
});
