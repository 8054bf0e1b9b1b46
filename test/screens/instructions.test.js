import { screen } from "@testing-library/react-native";

import {
  getField,
  pressButton,
  pressControl,
  renderApp,
} from "../harness/render-app";

function getHeadings() {
  return screen.getAllByRole("heading").map(({ props }) => props.children);
}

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

it("puts the checklist first when opened from the Chat banner", async () => {
  await renderApp();

  await pressControl(
    "link",
    "If nothing appears, check OSC is on and the IP is right.",
  );

  expect(getHeadings()[1]).toBe("Nothing appears?");
});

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
