import { readStoredState } from "../../src/redux/persistence/read-stored-state";
import {
  statusTextChanged,
  timerToggled,
} from "../../src/redux/slices/status-slice";
import { sendChunks } from "../../src/redux/thunks/chunk-thunks";
import { clearHistory } from "../../src/redux/thunks/delete-thunks";
import { sendDraft, typeDraft } from "../../src/redux/thunks/draft-thunks";
import { editMessage } from "../../src/redux/thunks/message-thunks";
import { fillVideoForm } from "../../src/redux/thunks/video-field-thunks";
import { createLogger } from "../../src/services/logger";
import { createFakeStorage } from "../fakes/fake-storage";
import { createLinkRecord, createMessageRecord } from "../fixtures/records";
import currentStoredState from "../fixtures/stored-state-v1-release-1.1.json";
import storedStateV1 from "../fixtures/stored-state-v1.json";
import { launchStore } from "../harness/launch-store";

function getSlices(storedState) {
  return Object.fromEntries(
    Object.entries(storedState).map(([key, fields]) => [
      key.replace("headnote:", ""),
      fields,
    ]),
  );
}

const SLICES_V1 = getSlices(storedStateV1);

function readState(storage, logger = createLogger()) {
  return readStoredState({ storage, logger });
}

describe("reading", () => {
  it.each(["targets", "messages", "phrases", "savedStatuses", "videoLinks"])(
    "still stores every version 1 record of %s after a launch",
    async (sliceName) => {
      const { storage } = await launchStore({ stored: SLICES_V1 });

      expect(storage.readSlice(sliceName)).toMatchObject(SLICES_V1[sliceName]);
    },
  );

  it.each([
    [{}, true],
    [{ keepChatAwake: false }, false],
  ])(
    "with the stored settings %j, has keepChatAwake %s",
    async (settings, expected) => {
      const app = await launchStore({ stored: { settings } });

      expect(app.getState().settings.keepChatAwake).toBe(expected);
    },
  );

  it("resets only an invalid slice field", async () => {
    const state = await readState(
      createFakeStorage({
        settings: { language: "ja", defaultIntervalSec: 0 },
      }),
    );

    expect(state.settings).toMatchObject({
      language: "ja",
      defaultIntervalSec: 5,
    });
  });

  describe("a list with invalid records", () => {
    const items = [
      createMessageRecord("first"),
      createMessageRecord("no time", { sentAt: "private text" }),
      null,
      createMessageRecord("bad source", { source: 7 }),
    ];

    it("drops only the records that lack a required field", async () => {
      const state = await readState(createFakeStorage({ messages: { items } }));

      expect(state.messages.items).toMatchObject([
        { text: "first" },
        { text: "bad source", source: "typed" },
      ]);
    });

    it("logs only a code and a field path", async () => {
      const logger = createLogger();

      await readState(createFakeStorage({ messages: { items } }), logger);

      expect(logger.getEntries()[0].text).toBe(
        "storage: string.isoDate at messages.items.1.sentAt",
      );
    });
  });

  describe.each([
    ["1.0.0", SLICES_V1],
    ["1.1.0", getSlices(currentStoredState)],
  ])("data of release %s", (_release, slices) => {
    it.each(Object.keys(slices))("has every field of %s", async (sliceName) => {
      const { _persist, ...expectedFields } = slices[sliceName];

      const state = await readState(createFakeStorage(slices));

      expect(state[sliceName]).toMatchObject(expectedFields);
    });
  });

  it("defaults a missing slice field", async () => {
    const state = await readState(
      createFakeStorage({ settings: { language: "ja" } }),
    );

    expect(state.settings).toMatchObject({ language: "ja", notifySound: true });
  });

  it("defaults a missing record field", async () => {
    const items = [{ id: "a", ip: "10.0.0.2", port: 9000 }];

    const state = await readState(createFakeStorage({ targets: { items } }));

    expect(state.targets.items).toMatchObject([
      { label: "10.0.0.2", kind: "unknown" },
    ]);
  });

  it("loads a queued message as failed", async () => {
    const app = await launchStore({
      stored: {
        messages: { items: [createMessageRecord("hi", { result: "queued" })] },
      },
    });

    expect(app.getHistory()).toEqual([["hi", "failed"]]);
  });

  it("loads a resolving link as failed", async () => {
    const items = [
      createLinkRecord("https://a.example", { resolveState: "resolving" }),
    ];

    const app = await launchStore({ stored: { videoLinks: { items } } });

    expect(app.getState().videoLinks.items[0].resolveState).toBe("failed");
  });
});

describe.each([
  ["truncated JSON", '{"items":[{"id"'],
  ["JSON null", "null"],
  ["a wrong shape", '{"items":7,"_persist":{"version":1}}'],
  ["an unknown version", '{"items":[],"_persist":{"version":99}}'],
])("a slice with %s", (_title, corruptValue) => {
  let storage;

  beforeEach(() => {
    jest.useFakeTimers({ now: 1234 });
    storage = createFakeStorage(SLICES_V1);
    storage.entries.set("headnote:messages", corruptValue);
  });

  it("is copied to a backup key", async () => {
    await readState(storage);

    expect(storage.entries.get("headnote:backup:messages:1234")).toBe(
      corruptValue,
    );
  });

  it("does not affect the other slices", async () => {
    const state = await readState(storage);

    expect(state.targets.items).toHaveLength(2);
  });

  it("fails the read if the backup cannot be written", async () => {
    storage.setItem = () => Promise.reject(new Error("Disk full"));

    await expect(readState(storage)).rejects.toThrow("Disk full");
  });
});

describe("writing", () => {
  it("stores exactly the keys and fields of the current format", async () => {
    const getFieldNames = (fields) => Object.keys(fields).sort();

    const { storage } = await launchStore();

    expect(
      Object.fromEntries(
        [...storage.entries].map(([key, value]) => [
          key,
          getFieldNames(JSON.parse(value)),
        ]),
      ),
    ).toEqual(
      Object.fromEntries(
        Object.entries(currentStoredState).map(([key, fields]) => [
          key,
          getFieldNames(fields),
        ]),
      ),
    );
  });

  it("keeps a waiting edit as a failed row after a crash", async () => {
    const previousApp = await launchStore();
    await previousApp.sendText("teh");
    await previousApp.dispatch(
      editMessage(previousApp.getState().messages.items[0].id, "the"),
    );

    const app = await previousApp.restart({ isCrash: true });

    expect(app.getHistory()).toEqual([
      ["teh", "sent"],
      ["the", "failed"],
    ]);
  });

  describe("after the write of a message's row failed", () => {
    let app;

    beforeEach(async () => {
      app = await launchStore({ stored: { draft: { text: "hello" } } });
      await app.advanceTime(1000);
      const { setItem } = app.storage;
      app.storage.setItem = (key, value) =>
        key === "headnote:messages"
          ? Promise.reject(new Error("Disk full"))
          : setItem(key, value);
      await app.dispatch(sendDraft());
      app.storage.setItem = setItem;
    });

    it("has not cleared the stored draft", () => {
      expect(app.storage.readSlice("draft").text).toBe("hello");
    });

    it.each([
      ["a change of another slice", () => app.dispatch(timerToggled())],
      ["backgrounding", () => app.setForeground(false)],
    ])("retries on %s", async (_title, triggerRetry) => {
      await triggerRetry();

      expect(app.storage.readSlice("messages").items).toMatchObject([
        { text: "hello" },
      ]);
    });

    it("removes the banner after a successful retry", async () => {
      await app.dispatch(timerToggled());

      expect(app.getState().storageProblem).toBeNull();
    });
  });

  describe.each([
    ["draft", typeDraft],
    ["status", statusTextChanged],
  ])("the %s text", (sliceName, createAction) => {
    let app;

    beforeEach(async () => {
      app = await launchStore();
      await app.advanceTime(5000);
      app.storage.writeCount = 0;
      for (const text of ["h", "he", "hey"]) {
        await app.dispatch(createAction(text));
      }
    });

    it("is written once for several keystrokes", async () => {
      await app.advanceTime(5000);

      expect(app.storage.writeCount).toBe(1);
    });

    it("is flushed on backgrounding", async () => {
      await app.setForeground(false);

      expect(app.storage.readSlice(sliceName).text).toBe("hey");
    });

    it("keeps its stored value after an oversized paste", async () => {
      await app.dispatch(createAction("x".repeat(2001)));
      await app.setForeground(false);

      expect(app.storage.readSlice(sliceName).text).toBe("hey");
    });
  });
});

describe("Clear all history", () => {
  it("changes only messages and video links", async () => {
    const app = await launchStore({ stored: SLICES_V1 });
    const previousEntries = new Map(app.storage.entries);

    await app.dispatch(clearHistory());

    const changedEntries = [...app.storage.entries].filter(
      ([key, value]) => previousEntries.get(key) !== value,
    );
    expect(
      changedEntries.map(([key, value]) => [key, JSON.parse(value).items]),
    ).toEqual([
      ["headnote:messages", []],
      ["headnote:videoLinks", []],
    ]);
  });

  it("removes the link field, the bubble and unsent chunks", async () => {
    const app = await launchStore();
    await app.dispatch(fillVideoForm("https://private.example/"));
    await app.dispatch(sendChunks(["private one", "private two"], "typed"));

    await app.dispatch(clearHistory());

    expect(
      JSON.stringify([app.getState(), ...app.storage.entries]),
    ).not.toContain("private");
  });

  it.each([
    ["succeeds", () => Promise.resolve(), "toasts.historyCleared"],
    [
      "fails",
      () => Promise.reject(new Error("Disk full")),
      "toasts.clearFailed",
    ],
    ["is pending", () => new Promise(() => {}), undefined],
  ])(
    "reports the outcome of a write that %s",
    async (_title, setItem, expectedKey) => {
      const app = await launchStore({ stored: SLICES_V1 });
      app.storage.setItem = setItem;

      await app.dispatch(clearHistory());

      expect(app.getState().toast?.messageKey).toBe(expectedKey);
    },
  );

  it("removes only the backups of what it clears", async () => {
    const app = await launchStore();
    for (const sliceName of ["messages", "videoLinks", "targets"]) {
      app.storage.entries.set(`headnote:backup:${sliceName}:1`, "{");
    }

    await app.dispatch(clearHistory());

    expect(
      [...app.storage.entries.keys()].filter((key) => key.includes("backup")),
    ).toEqual(["headnote:backup:targets:1"]);
  });
});
