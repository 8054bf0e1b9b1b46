import {
  AppRegistry,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from "react-native";

import { createLogger } from "../../src/services/logger";
import { createForegroundService } from "../../src/services/foreground-service";

const NOTIFICATION = { title: "Headnote", description: "Broadcasting" };
const SERVICE_START_DELAY_MS = 50;
const nativeModule = NativeModules.RNBackgroundActions;

let isForeground;
let nativeEvents;
let runningTaskCount;
let service;

// As on Android, start() resolves first, and the service runs its task later.
function mockNativeService() {
  const taskProviders = new Map();
  nativeEvents = [];
  runningTaskCount = 0;

  async function runTask(taskName) {
    nativeEvents.push("startForeground");
    runningTaskCount += 1;
    const task = taskProviders.get(taskName)();
    await task();
    runningTaskCount -= 1;
  }

  jest
    .spyOn(AppRegistry, "registerHeadlessTask")
    .mockImplementation((taskName, provider) =>
      taskProviders.set(taskName, provider),
    );
  nativeModule.start.mockReset().mockImplementation(async ({ taskName }) => {
    setTimeout(() => runTask(taskName), SERVICE_START_DELAY_MS);
  });
  nativeModule.stop.mockReset().mockImplementation(async () => {
    nativeEvents.push("stopService");
  });
}

function setUpService(os) {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, "OS", os);
  mockNativeService();
  isForeground = true;
  service = createForegroundService(
    { isForeground: () => isForeground },
    createLogger(),
  );
}

/** Resolves to "started", or to the message that start() rejected with. */
async function startService() {
  const result = service.start(NOTIFICATION).then(
    () => "started",
    (error) => error.message,
  );
  await jest.runAllTimersAsync();
  return result;
}

afterEach(() => service.stop());

describe("on Android", () => {
  beforeEach(() => setUpService("android"));

  it("starts a connectedDevice service with the notification", async () => {
    await startService();

    expect(nativeModule.start).toHaveBeenCalledWith(
      expect.objectContaining({
        taskTitle: "Headnote",
        taskDesc: "Broadcasting",
        taskIcon: { name: "notification_icon", type: "drawable" },
        foregroundServiceType: ["connectedDevice"],
      }),
    );
  });

  it("stops the service", async () => {
    await startService();

    await service.stop();

    expect(nativeEvents).toEqual(["startForeground", "stopService"]);
  });

  it("completes each step of a quick start, stop and start in order", async () => {
    service.start(NOTIFICATION);
    service.stop();
    await startService();

    expect(nativeEvents).toEqual([
      "startForeground",
      "stopService",
      "startForeground",
    ]);
  });

  it("runs one task after two starts", async () => {
    await startService();
    await startService();

    expect(runningTaskCount).toBe(1);
  });

  it("refuses to start in the background", async () => {
    isForeground = false;

    expect(await startService()).toBe(
      "Foreground service cannot start in the background",
    );
  });

  it("rejects when Android refuses the start", async () => {
    nativeModule.start.mockRejectedValueOnce(new Error("Start not allowed"));

    expect(await startService()).toBe("Start not allowed");
  });

  it("rejects when the service never runs its task", async () => {
    nativeModule.start.mockResolvedValueOnce(null);

    expect(await startService()).toBe(
      "Foreground service did not start within 5000 ms",
    );
  });

  it("starts after a refused start", async () => {
    nativeModule.start.mockRejectedValueOnce(new Error("Start not allowed"));
    await startService();

    expect(await startService()).toBe("started");
  });

  it("resolves when the native stop rejects", async () => {
    await startService();
    nativeModule.stop.mockRejectedValueOnce(new Error("No context"));

    await expect(service.stop()).resolves.toBeUndefined();
  });

  describe("requestNotificationPermission", () => {
    function mockPermissionRequest(apiLevel) {
      jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
      return jest
        .spyOn(PermissionsAndroid, "request")
        .mockClear()
        .mockResolvedValue("denied");
    }

    it.each([
      [32, []],
      [33, ["android.permission.POST_NOTIFICATIONS"]],
    ])("on API level %i requests %j", async (apiLevel, expectedPermissions) => {
      const request = mockPermissionRequest(apiLevel);

      await service.requestNotificationPermission();

      expect(request.mock.calls.flat()).toEqual(expectedPermissions);
    });

    it("resolves when the request rejects", async () => {
      mockPermissionRequest(33).mockRejectedValue(new Error("No activity"));

      await expect(
        service.requestNotificationPermission(),
      ).resolves.toBeUndefined();
    });
  });
});

describe("on iOS", () => {
  beforeEach(() => setUpService("ios"));

  it("is unsupported", () => {
    expect(service.isSupported).toBe(false);
  });

  it("refuses to start", async () => {
    expect(await startService()).toBe(
      "Foreground service is unsupported on ios",
    );
  });

  it("makes no native call on stop", async () => {
    await service.stop();

    expect(nativeEvents).toEqual([]);
  });
});
