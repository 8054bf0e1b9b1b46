import { NativeModules } from "react-native";

import { createClockService } from "../../src/services/clock";
import { createUdpService } from "../../src/services/udp";

const TARGET = { ip: "192.168.1.20", port: 9000 };
const nativeModule = NativeModules.UdpSockets;

let udp;

/** Resolves to "sent", or to the error that the send rejected with. */
function sendByte(byte) {
  return udp.sendDatagram(Uint8Array.of(byte), TARGET).then(
    () => "sent",
    (error) => error,
  );
}

function getSentBytes() {
  return nativeModule.sentDatagrams.map(({ bytes }) => bytes[0]);
}

beforeEach(() => {
  jest.useFakeTimers();
  // react-native-udp logs each bind and close in development.
  jest.spyOn(console, "log").mockImplementation(() => {});
  nativeModule.reset();
  udp = createUdpService(createClockService());
});

afterEach(() => jest.restoreAllMocks());

it("times out a stalled send while setTimeout is frozen", async () => {
  jest.spyOn(globalThis, "setTimeout").mockReturnValue(0);
  nativeModule.stallNextCall("send");

  const result = sendByte(1);
  await jest.advanceTimersByTimeAsync(1000);

  expect((await result).message).toBe(
    "UDP send to 192.168.1.20:9000 timed out after 1000 ms",
  );
});

describe("sendDatagram", () => {
  it("opens no socket before the first send", () => {
    expect(nativeModule.openSocketIds.size).toBe(0);
  });

  it("sends the exact bytes to the target", async () => {
    await udp.sendDatagram(Uint8Array.of(47, 0, 255, 0), TARGET);

    expect(nativeModule.sentDatagrams).toMatchObject([
      { bytes: Buffer.from("2f00ff00", "hex"), ip: "192.168.1.20", port: 9000 },
    ]);
  });

  it("reuses the socket", async () => {
    await sendByte(1);
    await sendByte(2);

    const [first, second] = nativeModule.sentDatagrams;
    expect(second.socketId).toBe(first.socketId);
  });

  it("calls the native send synchronously on an idle, bound socket", async () => {
    await sendByte(1);

    sendByte(2);

    expect(nativeModule.sendCallCount).toBe(2);
  });

  it("keeps the order of sends when the first is slow", async () => {
    nativeModule.stallNextCall("send");
    const results = Promise.all([1, 2, 3].map(sendByte));
    await jest.advanceTimersByTimeAsync(500);

    nativeModule.completeStalledCalls();
    await results;

    expect(getSentBytes()).toEqual([1, 2, 3]);
  });

  it("releases the wake lock after a send", async () => {
    await sendByte(1);

    expect(NativeModules.RNBackgroundTimer.isWakeLockHeld).toBe(false);
  });

  it("does not send a datagram whose bind completes after the timeout", async () => {
    nativeModule.stallNextCall("bind");
    sendByte(1);
    await jest.advanceTimersByTimeAsync(1000);
    await sendByte(2);

    nativeModule.completeStalledCalls();
    await jest.advanceTimersByTimeAsync(0);

    expect(getSentBytes()).toEqual([2]);
  });

  it("keeps the new socket when a timed-out send reports a late error", async () => {
    nativeModule.stallNextCall("send");
    sendByte(1);
    await jest.advanceTimersByTimeAsync(1000);
    await sendByte(2);

    nativeModule.completeStalledCalls();

    expect(nativeModule.openSocketIds.size).toBe(1);
  });
});

describe.each([
  ["bind", "failNextCall", "failed: Network is unreachable"],
  ["send", "failNextCall", "failed: Network is unreachable"],
  ["bind", "stallNextCall", "timed out after 1000 ms"],
  ["send", "stallNextCall", "timed out after 1000 ms"],
])("a native %s scripted with %s", (methodName, scriptName, expectedReason) => {
  let result;

  beforeEach(async () => {
    nativeModule[scriptName](methodName);
    result = sendByte(1);
    await jest.advanceTimersByTimeAsync(1000);
  });

  it("rejects with an Error that names the target", async () => {
    expect(await result).toStrictEqual(
      new Error(`UDP send to 192.168.1.20:9000 ${expectedReason}`),
    );
  });

  it("closes the socket", () => {
    expect(nativeModule.openSocketIds.size).toBe(0);
  });

  it("does not affect the next send", async () => {
    await sendByte(2);

    expect(getSentBytes()).toEqual([2]);
  });
});

describe("discardSocket", () => {
  it("closes an idle socket", async () => {
    await sendByte(1);

    udp.discardSocket();

    expect(nativeModule.openSocketIds.size).toBe(0);
  });

  it("closes the socket after the active send completes", async () => {
    const result = sendByte(1);

    udp.discardSocket();

    expect(await result).toBe("sent");
    expect(nativeModule.openSocketIds.size).toBe(0);
  });

  it("rejects a waiting send without sending it", async () => {
    sendByte(1);
    const result = sendByte(2);

    udp.discardSocket();
    await jest.advanceTimersByTimeAsync(1000);

    expect((await result).message).toBe(
      "UDP send to 192.168.1.20:9000 was canceled: socket discarded",
    );
    expect(getSentBytes()).toEqual([1]);
  });

  it("binds a new socket for a later send", async () => {
    sendByte(1);

    udp.discardSocket();
    await sendByte(2);

    const [first, second] = nativeModule.sentDatagrams;
    expect(second.socketId).not.toBe(first.socketId);
  });

  it("ignores an error from the native close", async () => {
    await sendByte(1);
    nativeModule.failNextCall("close");

    udp.discardSocket();

    expect(await sendByte(2)).toBe("sent");
  });
});
