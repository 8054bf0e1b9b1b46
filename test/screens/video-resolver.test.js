import { screen } from "@testing-library/react-native";

import { OTHER_TARGET, TARGET } from "../fixtures/records";
import {
  advanceTime,
  getButton,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
  sendLink,
  setForeground,
  waitForTapGuard,
} from "../harness/render-app";
import { setUpResolver, waitForResolver, waitUntil } from "../harness/resolver";

const VIDEO_URL = "https://video.example/watch?v=a%20b&t=1#part";

const resolver = setUpResolver();

function renderWithResolver(path, options) {
  const settings = {
    resolveForHeadset: true,
    resolverBaseUrl: resolver.baseUrl + path,
  };
  return renderApp({
    url: "/video",
    stored: { settings, targets: { items: [TARGET, OTHER_TARGET] } },
    ...options,
  });
}

async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

async function resolveLink(path) {
  const device = await renderWithResolver(path);
  await sendLink(VIDEO_URL);
  await waitForResolver(device);
  return device;
}

it("sends the resolved URL", async () => {
  const { listener } = await resolveLink("/ok");

  expect(listener.getInputs()).toEqual([
    ["https://cdn.example/video.mp4", false, false],
  ]);
});

it("marks the row as resolved and sent", async () => {
  await resolveLink("/ok");

  expect(getButton(/, Resolved, Sent$/)).toBeOnTheScreen();
});

it.each([
  ["/error", /answered with error 500/],
  ["/bad-json", /had no usable link/],
])("names the cause of %s in the dialog", async (path, expectedText) => {
  await resolveLink(path);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("marks an unresolved row as not sent", async () => {
  await resolveLink("/error");

  expect(getButton(/, Failed to resolve, Not sent$/)).toBeOnTheScreen();
});

it.each([
  ["/ok", "The resolver works. It answered with https://cdn.example/video.mp4"],
  [
    "/overlong",
    "The resolver answered, but its link is too long for the game.",
  ],
  ["/error", "The resolver answered with error 500."],
])("names the result of Test for %s", async (path, expectedText) => {
  await renderWithResolver(path, { url: "/settings" });

  await pressButton("Test");
  await waitUntil(() => screen.queryByRole("alert"));

  expect(screen.getByRole("alert")).toHaveTextContent(expectedText);
});

it("passes a link with &, # and % to the resolver intact", async () => {
  await resolveLink("/ok?token=secret");

  expect([...resolver.requests[0].searchParams]).toEqual([
    ["token", "secret"],
    ["url", VIDEO_URL],
  ]);
});

it("sends the original with a warning when the resolved URL is too long", async () => {
  const { listener } = await resolveLink("/overlong?token=secret");

  expect(listener.getTexts()).toEqual([VIDEO_URL]);
  expect(screen.getByText(/resolved link is too long/)).toBeOnTheScreen();
});

it("sends nothing when the failure dialog is canceled", async () => {
  const { listener } = await resolveLink("/bad-json");

  await pressButton("Cancel");

  expect(listener.getInputs()).toEqual([]);
});

it("skips resolving with a notice when offline", async () => {
  const { listener } = await renderWithResolver("/ok", { networkType: "none" });
  await pressButton("I'm using this phone's hotspot");

  await sendLink(VIDEO_URL);

  expect(
    screen.getByText(/You're offline, so resolving was skipped/),
  ).toBeOnTheScreen();
  expect(listener.getTexts()).toEqual([VIDEO_URL]);
});

describe("while the resolver is slow", () => {
  let device;

  beforeEach(async () => {
    device = await renderWithResolver("/slow");
    await sendLink(VIDEO_URL);
    await waitUntil(() => resolver.requests.length === 1);
    await waitForTapGuard();
  });

  it("opens the failure dialog on return from the background", async () => {
    await setForeground(false);

    await setForeground(true);

    expect(
      screen.getByText(/^Resolving stopped when you left/),
    ).toBeOnTheScreen();
  });

  it("opens the failure dialog at 8 s", async () => {
    await advanceTime(8000);

    expect(
      screen.getByText("Couldn't resolve; send original?"),
    ).toBeOnTheScreen();
  });

  it.each([
    ["Cancel", () => pressButton("Cancel")],
    ["a target switch", () => pressButtons("Change device", /^Desk PC,/)],
    [
      "Clear all history",
      () => pressButtons("Settings", "Clear all history", "Clear", "Back"),
    ],
    [
      "a new send",
      () =>
        pressControl("switch", "Resolve for headset").then(() =>
          sendLink("https://video.example/b"),
        ),
    ],
  ])("aborts the request with no dialog on %s", async (_title, interrupt) => {
    const [, { signal }] = device.services.fetch.mock.calls[0];

    await interrupt();

    expect(signal.aborted).toBe(true);
    expect(screen.queryByText("Send original")).toBeNull();
  });
});

it("sends a late reply after a newer message that is waiting", async () => {
  const { services, listener } = await renderWithResolver("/ok");
  let resolveFetch;
  services.fetch.mockReturnValue(
    new Promise((resolve) => {
      resolveFetch = resolve;
    }),
  );
  await sendLink(VIDEO_URL);
  await openTab("Chat");
  await pressButtons("Yes", "No");

  await runAndSettle(() =>
    resolveFetch({
      status: 307,
      headers: new Map([["location", "https://cdn.example/a"]]),
    }),
  );
  await advanceTime(3000);

  expect(listener.getTexts()).toEqual(["Yes", "No", "https://cdn.example/a"]);
});
