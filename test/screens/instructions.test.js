import { screen } from "@testing-library/react-native";

import {
  getField,
  getHeadings,
  pressButton,
  renderApp,
} from "../harness/render-app";

it("has the setup parts, the video steps and the checklist", async () => {
  await renderApp({ url: "/instructions" });

  expect(getHeadings()).toEqual([
    "Instructions",
    "Turn on OSC on a PC",
    "Turn on OSC on a headset",
    "Find the IP address",
    "Play a video link",
    "Nothing appears?",
  ]);
});

it.each([/^OSC is the VRChat option/, /^An IP address is four numbers/])(
  "has the definition %s",
  async (text) => {
    await renderApp({ url: "/instructions" });

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it.each([
  ["/connect", "IP address"],
  ["/", "Message"],
  ["/status-message", "Status text"],
  ["/video", "Video link"],
])("returns to %s on Back", async (url, expectedFieldName) => {
  await renderApp({ url });
  await pressButton("Instructions");

  await pressButton("Back");

  expect(getField(expectedFieldName)).toBeOnTheScreen();
});
