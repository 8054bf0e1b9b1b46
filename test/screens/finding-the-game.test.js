import { screen } from "@testing-library/react-native";

import { encodeGameResponse } from "../../dev/servers/mdns-responses";
import { NO_TARGETS, OTHER_TARGET, TARGET } from "../fixtures/records";
import {
  advanceTime,
  fillField,
  getButton,
  getField,
  pressButton,
  renderApp,
  restartApp,
  runAndSettle,
  setForeground,
  setNetworkType,
} from "../harness/render-app";

const REMINDER_TEXT =
  "If nothing appears, check OSC is on and the IP is right.";

let device;

function announceGame(ip) {
  return runAndSettle(() =>
    device.services.mdns.announce(encodeGameResponse(), ip),
  );
}

describe("with a game announced on Connect", () => {
  beforeEach(async () => {
    device = await renderApp({ stored: NO_TARGETS });
    await fillField("IP address", "192.168");
    await announceGame();
  });

  it("sends nothing before a tap", () => {
    expect([...device.udp.datagrams, ...device.services.mdns.queries]).toEqual(
      [],
    );
  });

  it("does not overwrite the typed address", () => {
    expect(getField("IP address")).toHaveDisplayValue("192.168");
  });

  it("reaches VRChat found with one tap and the game's answer", async () => {
    await pressButton("VRChat at 192.168.1.20");

    await runAndSettle(() =>
      device.services.mdns.answerQuery(encodeGameResponse()),
    );

    expect(getButton("Change device")).toHaveTextContent(/VRChat found/);
  });

  it.each([
    [30, ["n".repeat(30)]],
    [31, []],
  ])(
    "after a tap with a name of %i units, stores the labels %j",
    async (length, expectedLabels) => {
      await fillField("Name", "n".repeat(length));

      await pressButton("VRChat at 192.168.1.20");
      await advanceTime(15_000);

      expect(
        device.storage.readSlice("targets").items.map(({ label }) => label),
      ).toEqual(expectedLabels);
    },
  );

  it("reports a name that is too long before a tap", async () => {
    await fillField("Name", "n".repeat(31));

    expect(screen.getByRole("alert")).toHaveTextContent(
      "A name can have up to 30 characters.",
    );
  });

  it("does not render for 10,000 packets that change nothing", async () => {
    const packets = [
      encodeGameResponse(),
      encodeGameResponse({ name: "FaceTracker" }),
    ];
    device.commitCount = 0;

    await runAndSettle(() => {
      for (let index = 0; index < 10_000; index += 1) {
        device.services.mdns.announce(packets[index % 2]);
      }
    });

    expect(device.commitCount).toBe(0);
  });

  it.each([
    ["no change", () => {}, 1],
    ["leaving the screen", () => pressButton("Instructions"), 0],
    ["backgrounding", () => setForeground(false), 0],
    ["a change to mobile data", () => setNetworkType("cellular"), 0],
  ])(
    "has the expected number of sockets open after %s",
    async (_title, changeState, expectedCount) => {
      await changeState();

      expect(device.services.mdns.getOpenSocketCount()).toBe(expectedCount);
    },
  );

  it("empties the list on a change to another network", async () => {
    await setNetworkType("ethernet");

    expect(
      screen.getByText("Keep this screen open and switch OSC on."),
    ).toBeOnTheScreen();
  });
});

it.each(["/", "/connect", "/instructions"])(
  "sends the test to the keyboard popup from %s",
  async (url) => {
    const { listener } = await renderApp({ url });

    await pressButton("Test connection");

    expect(listener.getInputs()).toEqual([
      ["Headnote is connected", false, false],
    ]);
  },
);

it("sends nothing when a link opens the test", async () => {
  const { listener } = await renderApp({ url: "/test-connection" });

  expect(listener.getInputs()).toEqual([]);
});

it.each([
  ["IP address", "192.168.1.21", 1],
  ["Name", "Renamed", 0],
])(
  "after a change of a confirmed target's %s to %j, shows %i reminders",
  async (fieldName, text, expectedCount) => {
    await renderApp({
      stored: { targets: { items: [{ ...TARGET, isConfirmed: true }] } },
    });
    await pressButton("Change device");
    await pressButton("Edit My Quest");
    await fillField(fieldName, text);
    await pressButton("Save");

    await pressButton("Back");

    expect(screen.queryAllByText(REMINDER_TEXT)).toHaveLength(expectedCount);
  },
);

it("reports a test that could not be sent", async () => {
  const { udp } = await renderApp();
  udp.isFailing = true;

  await pressButton("Test connection");

  expect(
    screen.getByText("This phone couldn't send the test."),
  ).toBeOnTheScreen();
});

it("activates the saved target at the game's address on Update device", async () => {
  device = await renderApp({
    stored: { targets: { items: [TARGET, OTHER_TARGET] } },
  });
  await pressButton("Test connection");
  await announceGame(OTHER_TARGET.ip);

  await pressButton("Update device");

  expect(device.storage.readSlice("targets").items).toMatchObject([
    { label: "Desk PC", isActive: true },
    { label: "My Quest", ip: "192.168.1.20" },
  ]);
});

describe("during the connection test", () => {
  beforeEach(async () => {
    device = await renderApp();
    await pressButton("Test connection");
  });

  it("hides the reminder across restarts after Yes", async () => {
    await pressButton("Yes");

    await restartApp();

    expect(screen.queryByText(REMINDER_TEXT)).toBeNull();
  });

  it.each([
    "Wi-Fi is on",
    "192.168.1.20 is on this network",
    "No answer from VRChat",
    "Switch on OSC",
  ])("shows %j after No", async (text) => {
    await pressButton("No");

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("shows the second remedy on Next tip", async () => {
    await pressButton("No");

    await pressButton("Next tip");

    expect(screen.getByText("Check the address")).toBeOnTheScreen();
  });

  it("offers no update for a game at the target's address", async () => {
    await announceGame("192.168.1.20");

    expect(screen.queryByText("Update device")).toBeNull();
  });

  describe("after Update device for a game at another address", () => {
    beforeEach(async () => {
      await announceGame("192.168.1.44");
      await pressButton("Update device");
      await advanceTime(1500);
    });

    it("keeps the device's name", () => {
      expect(device.storage.readSlice("targets").items).toMatchObject([
        { label: "My Quest", ip: "192.168.1.44" },
      ]);
    });

    it("tests the new address", () => {
      expect(device.udp.getInputDatagrams()[1].ip).toBe("192.168.1.44");
    });
  });
});
