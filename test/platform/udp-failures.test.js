import { NativeModules } from "react-native";

import { decodeOscPacket } from "../fakes/osc-listener";
import { advanceTime, getButton, pressButton } from "../harness/render-app";
import { renderAppWithUdpAdapter } from "../harness/udp-adapter";

const nativeModule = NativeModules.UdpSockets;

describe.each([
  ["a bind error", () => nativeModule.failNextCall("bind")],
  ["a send error", () => nativeModule.failNextCall("send")],
  ["a callback that never fires", () => nativeModule.stallNextCall("send")],
])("through react-native-udp, after %s", (_title, scriptFailure) => {
  beforeEach(async () => {
    const device = await renderAppWithUdpAdapter();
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
