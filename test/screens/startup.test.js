import { screen } from "@testing-library/react-native";

import { createMessageRecord } from "../fixtures/records";
import {
  advanceTime,
  fillField,
  getButton,
  pressButton,
  renderRoutes,
  sendText,
  setForeground,
} from "../harness/render-app";
import { startTestDevice } from "../harness/test-device";

const STORED_ROW_NAME = "stored, 21:40, Sent";

let device;

beforeEach(async () => {
  device = await startTestDevice({
    stored: { messages: { items: [createMessageRecord("stored")] } },
  });
});

describe("when a read takes 30 s", () => {
  beforeEach(async () => {
    const { getItem } = device.storage;
    device.storage.getItem = (key) =>
      new Promise((resolve) => setTimeout(resolve, 30_000, getItem(key)));
    await renderRoutes(device);
    await advanceTime(29_000);
  });

  it("writes nothing while the read is pending", () => {
    expect(device.storage.writeCount).toBe(0);
  });

  it("shows Continue without saving while the read is pending", () => {
    expect(getButton("Continue without saving")).toBeOnTheScreen();
  });

  it("opens the stored data when the read finishes", async () => {
    await advanceTime(1000);

    expect(
      await screen.findByRole("button", { name: STORED_ROW_NAME }),
    ).toBeOnTheScreen();
  });
});

describe("when a read is rejected", () => {
  beforeEach(async () => {
    jest
      .spyOn(device.storage, "getItem")
      .mockRejectedValueOnce(new Error("Database is locked"));
    await renderRoutes(device);
  });

  it("opens the stored data on Retry", async () => {
    await pressButton("Retry");

    expect(getButton(STORED_ROW_NAME)).toBeOnTheScreen();
  });

  it("sends but never writes after Continue without saving", async () => {
    await pressButton("Continue without saving");

    await fillField("IP address", "192.168.1.31");
    await pressButton("Connect");
    await sendText("hello");
    await setForeground(false);
    await advanceTime(5000);

    expect(device.listener.getTexts()).toEqual(["hello"]);
    expect(device.storage.writeCount).toBe(0);
  });
});

it("shows a banner for a corrupt slice", async () => {
  device.storage.entries.set("headnote:settings", "{");

  await renderRoutes(device);

  expect(screen.getByRole("alert")).toHaveTextContent(/saved data was damaged/);
});

describe("with errors that the libraries log", () => {
  let consoleError;

  beforeEach(() => {
    consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  });
  afterEach(() => consoleError.mockRestore());

  it("shows a banner for a failed write", async () => {
    await renderRoutes(device);
    device.storage.setItem = () => Promise.reject(new Error("Disk full"));

    await sendText("hello");

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't save/);
  });

  it("recovers from a render error on Retry", async () => {
    const isAvailable = jest
      .spyOn(device.services.speech, "isAvailable")
      .mockImplementation(() => {
        throw new Error("Native module crashed");
      });
    await renderRoutes(device);
    isAvailable.mockRestore();

    await pressButton("Retry");

    expect(getButton(STORED_ROW_NAME)).toBeOnTheScreen();
  });
});
