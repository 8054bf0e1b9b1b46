import { NativeModules } from "react-native";

import { createUdpService } from "../../src/services/udp";
import { decodeOscPacket } from "../fakes/osc-listener";
import {
  advanceTime,
  getButton,
  pressButton,
  renderRoutes,
} from "../harness/render-app";
import { startTestDevice } from "../harness/test-device";

const nativeModule = NativeModules.UdpSockets;

// react-native-udp logs each bind.
jest.spyOn(console, "log").mockImplementation(() => {});

describe.each([
  ["a bind error", () => nativeModule.failNextCall("bind")],
  ["a send error", () => nativeModule.failNextCall("send")],
  ["a callback that never fires", () => nativeModule.stallNextCall("send")],
])("through react-native-udp, after %s", (_title, scriptFailure) => {
  beforeEach(async () => {
    nativeModule.reset();
    const device = await startTestDevice();
    device.services.udp = createUdpService();
    await renderRoutes(device);
    device.services.udp.discardSocket();
    scriptFailure();
    await pressButton("Yes");
    await advanceTime(2500);
  });

  it("marks the row as failed", () => {
    expect(getButton("Yes, 21:42, Failed")).toBeOnTheScreen();
  });

  it("delivers the next message", async () => {
    await pressButton("No");

    expect(getButton("No, 21:42, Sent")).toBeOnTheScreen();
    expect(
      decodeOscPacket(nativeModule.sentDatagrams.at(-1).bytes).args,
    ).toEqual(["No", true, true]);
  });
});
