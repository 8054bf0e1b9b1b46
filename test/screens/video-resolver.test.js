import { screen } from "@testing-library/react-native";

import {
  advanceTime,
  getButton,
  pressButton,
  pressControl,
  renderApp,
  sendLink,
  setForeground,
} from "../harness/render-app";
import { setUpResolver, waitForResolver, waitUntil } from "../harness/resolver";

const VIDEO_URL = "https://video.example/watch?v=a%20b&t=1#part";

const resolver = setUpResolver();

function renderWithResolver(path, options) {
  const settings = {
    resolveForHeadset: true,
    resolverBaseUrl: resolver.baseUrl + path,
  };
  return renderApp({ url: "/video", stored: { settings }, ...options });
}

async function resolveLink(path) {
  const device = await renderWithResolver(path);
  await sendLink(VIDEO_URL);
  await waitForResolver(device);
  return device;
}

it("sends the resolved URL and calls the row Resolved", async () => {
  const { listener } = await resolveLink("/ok");

  expect(listener.getInputs()).toEqual([
    ["https://cdn.example/video.mp4", false, false],
  ]);
  expect(getButton(/, Resolved$/)).toBeOnTheScreen();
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
  expect(getButton(/, Failed to resolve$/)).toBeOnTheScreen();
});

it("skips resolving with a notice when offline", async () => {
  const { listener } = await renderWithResolver("/ok", { networkType: "none" });
  await pressButton("I'm using this phone's hotspot");

  await sendLink(VIDEO_URL);

  expect(
    screen.getByText("You're offline, so resolving was skipped."),
  ).toBeOnTheScreen();
  expect(listener.getTexts()).toEqual([VIDEO_URL]);
});

describe("while the resolver is slow", () => {
  let device;

  beforeEach(async () => {
    device = await renderWithResolver("/slow");
    await sendLink(VIDEO_URL);
    await waitUntil(() => resolver.requests.length === 1);
  });

  it("opens the failure dialog at 8 s", async () => {
    await advanceTime(8000);

    expect(
      screen.getByText("Couldn't resolve; send original?"),
    ).toBeOnTheScreen();
  });

  it.each([
    ["Cancel", () => pressButton("Cancel")],
    ["backgrounding", () => setForeground(false)],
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
