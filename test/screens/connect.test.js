import { screen } from "@testing-library/react-native";

import { NO_TARGETS, OTHER_TARGET, TARGET } from "../fixtures/records";
import {
  fillField,
  getButton,
  getField,
  getHeadings,
  getTab,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from "../harness/render-app";

describe("on the first run", () => {
  let device;

  async function connectTo(address) {
    await fillField("IP address", address);
    await pressButton("Connect");
  }

  beforeEach(async () => {
    device = await renderApp({ stored: NO_TARGETS });
  });

  it.each([
    "Wi-Fi is on. Addresses here start with 192.168.1.",
    "No saved devices yet.",
  ])("shows %j", (text) => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("sends one typing-off probe to the entered address", async () => {
    await connectTo("192.168.1.20");

    expect(device.listener.packets).toEqual([
      { address: "/chatbox/typing", args: [false] },
    ]);
    expect(device.udp.datagrams).toMatchObject([
      { ip: "192.168.1.20", port: 9000 },
    ]);
  });

  it("stores a pasted address in canonical form, with the default name and kind", async () => {
    await connectTo(" １９２。168,001.020:9001 ");

    expect(device.storage.readSlice("targets").items).toMatchObject([
      {
        ip: "192.168.1.20",
        port: 9001,
        label: "192.168.1.20",
        kind: "unknown",
      },
    ]);
  });

  it("shows a pasted port in the Port field", async () => {
    await fillField("IP address", "192.168.1.20:9111");

    expect(getField("Port")).toHaveDisplayValue("9111");
  });

  it("uses a port that is edited after a paste", async () => {
    await fillField("IP address", "192.168.1.20:9111");
    await fillField("Port", "9112");

    await pressButton("Connect");

    expect(device.udp.datagrams).toMatchObject([
      { ip: "192.168.1.20", port: 9112 },
    ]);
  });

  describe("after connecting to another subnet", () => {
    beforeEach(() => connectTo("10.0.0.7"));

    it("warns on Chat", () => {
      expect(screen.getByRole("alert")).toHaveTextContent(/different network/);
    });

    it("warns on the saved row", async () => {
      await pressButton("Change device");

      expect(screen.getByRole("alert")).toHaveTextContent(/different network/);
    });
  });

  it("stores the name and kind", async () => {
    await fillField("Name", "My Quest");
    await pressControl("radio", "Headset");

    await connectTo("192.168.1.20");

    expect(device.storage.readSlice("targets").items).toMatchObject([
      { label: "My Quest", kind: "headset" },
    ]);
  });

  it("warns about another subnet without disabling Connect", async () => {
    await fillField("IP address", "10.0.0.7");

    expect(screen.getByRole("alert")).toHaveTextContent(/different network/);
    expect(getButton("Connect")).toBeEnabled();
  });

  it.each(["IP address", "Port", "Name"])(
    "disables Connect with an error when %s is oversized",
    async (fieldName) => {
      await fillField(fieldName, "1".repeat(2001));

      expect(screen.getByRole("alert")).toHaveTextContent(
        /over 2000 characters/,
      );
      expect(getButton("Connect")).toBeDisabled();
    },
  );

  describe("after a failed probe", () => {
    beforeEach(async () => {
      device.udp.isFailing = true;
      await connectTo("192.168.1.20");
    });

    it("opens Chat in the error state", () => {
      expect(getButton("Change device")).toHaveTextContent(/Error/);
    });

    it("becomes ready on Retry", async () => {
      device.udp.isFailing = false;

      await pressButton("Retry");

      expect(getButton("Change device")).toHaveTextContent(/Ready/);
    });
  });
});

describe("with Wi-Fi off", () => {
  beforeEach(() => renderApp({ stored: NO_TARGETS, networkType: "cellular" }));

  it.each(["Join the same Wi-Fi as your game device", /turn off mobile data/])(
    "shows %s",
    (text) => {
      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it("disables Connect", () => {
    expect(getButton("Connect")).toBeDisabled();
  });

  it.each(["Undo", "I'm not using a hotspot"])(
    "revokes the hotspot on %j",
    async (buttonName) => {
      await pressButton("I'm using this phone's hotspot");

      await pressButton(buttonName);

      expect(getButton("Connect")).toBeDisabled();
    },
  );

  it("enables Connect once the hotspot is confirmed", async () => {
    await pressButton("I'm using this phone's hotspot");

    expect(getButton("Connect")).toBeEnabled();
  });
});

it("opens Chat on a later launch", async () => {
  await renderApp();

  expect(getField("Message")).toBeOnTheScreen();
});

it("probes the active target on a later launch", async () => {
  const { listener } = await renderApp();

  expect(listener.packets).toEqual([
    { address: "/chatbox/typing", args: [false] },
  ]);
});

describe("with saved targets", () => {
  let getStoredTargets;

  beforeEach(async () => {
    const { storage } = await renderApp({
      stored: { targets: { items: [TARGET, OTHER_TARGET] } },
    });
    getStoredTargets = () => storage.readSlice("targets").items;
    await openTab("Video");
    await pressButton("Change device");
  });

  it("activates a pressed target", async () => {
    await pressButton(/^Desk PC,/);

    expect(getStoredTargets()).toMatchObject([
      { id: "desk", isActive: true },
      { id: "quest", isActive: false },
    ]);
  });

  it("navigates to Chat from any tab", async () => {
    await pressButton(/^Desk PC,/);

    expect(getTab("Chat")).toBeSelected();
  });

  it("updates a saved address instead of adding it again", async () => {
    await fillField("IP address", "192.168.1.31");
    await pressButton("Connect");

    expect(getStoredTargets()).toMatchObject([
      { id: "desk", label: "Desk PC", kind: "pc" },
      { id: "quest" },
    ]);
  });

  it("remains on Connect with no Back button after the active target is deleted", async () => {
    await pressButton("Delete My Quest");

    expect(getButton("Connect")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Back" })).toBeNull();
  });

  it("connects to another target after the active one is deleted", async () => {
    await pressButton("Delete My Quest");

    await pressButton(/^Desk PC,/);

    expect(getButton("Change device")).toHaveTextContent(/Desk PC/);
  });

  it("restores a deleted target on Undo", async () => {
    await pressButton("Delete Desk PC");

    await pressButton("Undo");

    expect(getStoredTargets()).toEqual([TARGET, OTHER_TARGET]);
  });

  it("lists them before found games", () => {
    expect(getHeadings().slice(2)).toEqual([
      "Saved devices",
      "Found on this Wi-Fi",
    ]);
  });

  it("reports that a new name replaces the saved one", async () => {
    await fillField("IP address", "192.168.1.31");

    await fillField("Name", "Quest");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "This address is already saved as Desk PC. Connecting renames it to Quest.",
    );
  });

  it("navigates back to Chat after the active target's deletion is undone", async () => {
    await pressButton("Delete My Quest");
    await pressButton("Undo");

    await pressButton("Back");

    expect(getButton("Change device")).toHaveTextContent(/My Quest/);
  });

  it("asks before discarding an edit", async () => {
    await pressButton("Edit Desk PC");
    await fillField("Name", "Laptop");

    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("closes the editor without asking on Save", async () => {
    await pressButton("Edit Desk PC");
    await fillField("Name", " Laptop ");

    await pressButton("Save");

    expect(getButton("Edit Laptop")).toBeOnTheScreen();
  });

  it("saves an edited address", async () => {
    await pressButton("Edit Desk PC");

    await fillField("IP address", "192.168.1.32");
    await pressButton("Save");

    expect(getStoredTargets()[1]).toEqual({
      ...OTHER_TARGET,
      ip: "192.168.1.32",
    });
  });

  it("rejects an edit to another target's address", async () => {
    await pressButton("Edit Desk PC");

    await fillField("IP address", "192.168.1.20");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "This address is already saved as My Quest.",
    );
    expect(getButton("Save")).toBeDisabled();
  });
});
