import { prepareText } from "../../src/chatbox/text";
import { LANGUAGE_CODES } from "../../src/lang/languages";
import {
  savedStatusMoved,
  savedStatusUpdated,
} from "../../src/redux/slices/saved-statuses-slice";
import { deleteSavedStatus } from "../../src/redux/thunks/delete-thunks";
import {
  refillStatusText,
  updateBroadcast,
} from "../../src/redux/thunks/status-thunks";
import { launchBroadcast, launchStore } from "../harness/launch-store";

const SAVED_STATUSES = {
  isRotationOn: true,
  items: [
    { id: "a", text: "A", isInRotation: true },
    { id: "b", text: "B", isInRotation: false },
    { id: "c", text: "C", isInRotation: true },
  ],
};

it.each([
  [3, "AAAACCCCAAA"],
  [5, "AACCAAC"],
  [15, "ACA"],
])(
  "shows each selected status for at least 10 s at an interval of %i s",
  async (intervalSec, expectedSequence) => {
    const app = await launchBroadcast({
      status: { intervalSec },
      savedStatuses: SAVED_STATUSES,
    });

    await app.advanceTime(30_000);

    expect(app.listener.getTexts().join("")).toBe(expectedSequence);
  },
);

it("does not count paused time as display time", async () => {
  const app = await launchBroadcast({ savedStatuses: SAVED_STATUSES });
  await app.setNetworkType("none");
  await app.advanceTime(60_000);

  await app.setNetworkType("wifi");

  expect(app.listener.getTexts()).toEqual(["A", "A"]);
});

it("uses the status text when no saved status is selected", async () => {
  const app = await launchBroadcast({
    savedStatuses: { isRotationOn: true, items: [SAVED_STATUSES.items[1]] },
  });

  expect(app.listener.getTexts()).toEqual(["AFK"]);
});

describe("on the second status of a rotation", () => {
  let app;

  async function getNextTexts() {
    await app.advanceTime(15_000);
    return app.listener.getTexts().slice(3).join("");
  }

  beforeEach(async () => {
    app = await launchBroadcast({ savedStatuses: SAVED_STATUSES });
    await app.advanceTime(10_000);
  });

  it.each([
    ["deleting another", deleteSavedStatus("b"), "CAA"],
    ["deleting it", deleteSavedStatus("c"), "AAA"],
    ["moving it", savedStatusMoved({ fromIndex: 2, toIndex: 0 }), "CAA"],
    ["editing it", savedStatusUpdated({ id: "c", text: "Z" }), "ZAA"],
    [
      "selecting another",
      savedStatusUpdated({ id: "b", isInRotation: true }),
      "CAA",
    ],
    ["filling the field", refillStatusText("B"), "CAA"],
  ])(
    "continues in order after %s",
    async (_title, action, expectedSequence) => {
      await app.dispatch(action);

      expect(await getNextTexts()).toBe(expectedSequence);
    },
  );

  describe("with every status deselected", () => {
    beforeEach(async () => {
      await app.dispatch(savedStatusUpdated({ id: "a", isInRotation: false }));
      await app.dispatch(savedStatusUpdated({ id: "c", isInRotation: false }));
    });

    it("keeps sending the last one", async () => {
      expect(await getNextTexts()).toBe("CCC");
    });

    it("turns Rotate off", () => {
      expect(app.getState().savedStatuses.isRotationOn).toBe(false);
    });
  });

  describe("after Update", () => {
    beforeEach(async () => {
      await app.dispatch(refillStatusText("B"));
      await app.dispatch(updateBroadcast());
    });

    it("sends only the field's text", async () => {
      expect(await getNextTexts()).toBe("BBB");
    });

    it("reports that the rotation ended", () => {
      expect(app.getState().toast.messageKey).toBe("toasts.rotationEnded");
    });
  });
});

it.each(LANGUAGE_CODES)(
  "has only prepared text in the starters of %s",
  async (language) => {
    const app = await launchStore({ stored: { settings: { language } } });

    const texts = app.getState().savedStatuses.items.map(({ text }) => text);
    expect(texts.filter((text) => text === prepareText(text))).toHaveLength(4);
  },
);
