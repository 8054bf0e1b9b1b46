import NetInfo from "@react-native-community/netinfo";
import { DeviceEventEmitter, NativeModules } from "react-native";

import { createLogger } from "../../src/services/logger";
import { createNetworkService } from "../../src/services/network";

const WIFI_DETAILS = { ipAddress: "192.168.1.5", subnet: "255.255.255.0" };
const WIFI_STATE = { type: "wifi", isConnected: true, details: WIFI_DETAILS };
const OFFLINE_STATE = { type: "none", isConnected: false, details: null };
const { getCurrentState } = NativeModules.RNCNetInfo;

let network;

function emitNativeState(state) {
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", state);
}

async function subscribeToTypes() {
  const types = [];
  const unsubscribe = network.subscribe(({ type }) => types.push(type));
  await jest.advanceTimersByTimeAsync(0);
  return { types, unsubscribe };
}

beforeEach(async () => {
  jest.useFakeTimers();
  global.fetch = jest.fn(async () => ({ status: 204 }));
  getCurrentState.mockResolvedValue(WIFI_STATE);
  network = createNetworkService(createLogger());
  await network.getState();
});

describe("HTTP requests", () => {
  it("makes none", async () => {
    await subscribeToTypes();

    emitNativeState(WIFI_STATE);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(global.fetch).not.toHaveBeenCalled();
  });

  it("would make one with NetInfo's default configuration", async () => {
    NetInfo.configure({});

    await network.getState();

    expect(global.fetch).toHaveBeenCalled();
  });
});

describe("getState", () => {
  it("returns the phone's address on Wi-Fi", async () => {
    expect(await network.getState()).toEqual({
      type: "wifi",
      isConnected: true,
      ipAddress: "192.168.1.5",
      subnetMask: "255.255.255.0",
    });
  });

  it("reads a change for which no event fired", async () => {
    getCurrentState.mockResolvedValue(OFFLINE_STATE);

    expect(await network.getState()).toMatchObject({
      type: "none",
      isConnected: false,
    });
  });

  it("reads 0.0.0.0 as no address", async () => {
    const details = { ipAddress: "0.0.0.0", subnet: "0.0.0.0" };
    getCurrentState.mockResolvedValue({ ...WIFI_STATE, details });

    expect(await network.getState()).toMatchObject({
      ipAddress: null,
      subnetMask: null,
    });
  });

  it("reads unknown connectivity as connected", async () => {
    getCurrentState.mockResolvedValue({ type: "unknown", isConnected: null });

    expect(await network.getState()).toMatchObject({ isConnected: true });
  });

  it("resolves every concurrent call when the native read rejects", async () => {
    getCurrentState.mockRejectedValueOnce(new Error("No context"));

    const states = await Promise.all([network.getState(), network.getState()]);

    expect(states).toMatchObject([{ type: "unknown" }, { type: "unknown" }]);
  });
});

describe("subscribe", () => {
  it("reports the current state and each change", async () => {
    const { types } = await subscribeToTypes();

    emitNativeState(OFFLINE_STATE);

    expect(types).toEqual(["wifi", "none"]);
  });

  it("does not report a change of signal strength", async () => {
    const { types } = await subscribeToTypes();

    emitNativeState({
      ...WIFI_STATE,
      details: { ...WIFI_DETAILS, strength: 40 },
    });

    expect(types).toEqual(["wifi"]);
  });

  it("reports nothing after unsubscribe", async () => {
    const { types, unsubscribe } = await subscribeToTypes();

    unsubscribe();
    emitNativeState(OFFLINE_STATE);

    expect(types).toEqual(["wifi"]);
  });
});
