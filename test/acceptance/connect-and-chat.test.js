import { screen } from "@testing-library/react-native";

import { NO_TARGETS } from "../fixtures/records";
import {
  advanceTime,
  fillField,
  getButton,
  getTab,
  pressButton,
  renderApp,
  restartApp,
  sendText,
  swipeRow,
} from "../harness/render-app";

it("check 1: saves a valid target as active and opens Chat", async () => {
  const { storage } = await renderApp({ stored: NO_TARGETS });

  await fillField("IP address", "192.168.1.20");
  await fillField("Port", "9000");
  await pressButton("Connect");

  expect(storage.readSlice("targets").items).toMatchObject([
    { ip: "192.168.1.20", port: 9000, isActive: true },
  ]);
  expect(getTab("Chat")).toBeSelected();
});

it("check 2: shows an inline error for an invalid address and saves nothing", async () => {
  const { storage, listener } = await renderApp({ stored: NO_TARGETS });

  await fillField("IP address", "300.1.1.1");
  await pressButton("Connect");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "Each number in an IP address must be from 0 to 255.",
  );
  expect(storage.readSlice("targets").items).toEqual([]);
  expect(listener.packets).toEqual([]);
});

it("check 3: sends a typed message and marks its row as sent", async () => {
  const { listener } = await renderApp();

  await sendText("hello");

  expect(listener.getInputs()).toEqual([["hello", true, true]]);
  expect(getButton("hello, 21:42, Sent")).toBeOnTheScreen();
});

it("check 4: turns the counter red and disables Send at 150 characters", async () => {
  await renderApp();

  await fillField("Message", "x".repeat(150));

  expect(screen.getByText("150 / 144").props.className).toContain(
    "text-danger",
  );
  expect(getButton("Send")).toBeDisabled();
});

it("check 12: keeps a swiped row deleted after a restart", async () => {
  await renderApp();
  await sendText("first");
  await advanceTime(1500);
  await sendText("second");

  await swipeRow(/^first/);
  await restartApp();

  expect(getButton(/Sent$/)).toHaveAccessibleName("second, 21:42, Sent");
});
