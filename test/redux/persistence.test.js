import { readStoredState } from "../../src/redux/persistence/read-stored-state";
import { statusTextChanged } from "../../src/redux/slices/status-slice";
import { clearHistory } from "../../src/redux/thunks/delete-thunks";
import { typeDraft } from "../../src/redux/thunks/draft-thunks";
import { createFakeStorage } from "../fakes/fake-storage";
import { createLinkRecord, createMessageRecord } from "../fixtures/records";
import storedStateV1 from "../fixtures/stored-state-v1.json";
import { launchStore } from "../harness/launch-store";

const SLICES_V1 = Object.fromEntries(
  Object.entries(storedStateV1).map(([key, fields]) => [
    key.replace("headnote:", ""),
    fields,
  ]),
);

describe("reading", () => {
  it.each(Object.keys(SLICES_V1))(
    "opens the %s slice of format version 1 whole",
    async (sliceName) => {
      const { _persist, ...expectedFields } = SLICES_V1[sliceName];

      const state = await readStoredState(createFakeStorage(SLICES_V1));

      expect(state[sliceName]).toMatchObject(expectedFields);
    },
  );

  it("gives a missing slice field its default", async () => {
    const state = await readStoredState(
      createFakeStorage({ settings: { language: "ja" } }),
    );

    expect(state.settings).toMatchObject({ language: "ja", notifySound: true });
  });

  it("gives a missing record field its default", async () => {
    const items = [{ id: "a", ip: "10.0.0.2", port: 9000 }];

    const state = await readStoredState(
      createFakeStorage({ targets: { items } }),
    );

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
    await readStoredState(storage);

    expect(storage.entries.get("headnote:backup:messages:1234")).toBe(
      corruptValue,
    );
  });

  it("does not affect the other slices", async () => {
    const state = await readStoredState(storage);

    expect(state.targets.items).toHaveLength(2);
  });

  it("fails the read if the backup cannot be written", async () => {
    storage.setItem = () => Promise.reject(new Error("Disk full"));

    await expect(readStoredState(storage)).rejects.toThrow("Disk full");
  });
});

describe("writing", () => {
  it("stores exactly the keys and fields of the current format", async () => {
    const getFieldNames = (fields) => Object.keys(fields).sort();

    const { storage } = await launchStore();

    expect(
      new Map(
        [...storage.entries].map(([key, value]) => [
          key,
          getFieldNames(JSON.parse(value)),
        ]),
      ),
    ).toEqual(
      new Map(
        Object.entries(storedStateV1).map(([key, fields]) => [
          key,
          getFieldNames(fields),
        ]),
      ),
    );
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

    it("is written at once on backgrounding", async () => {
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

  it("removes only their backups", async () => {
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
