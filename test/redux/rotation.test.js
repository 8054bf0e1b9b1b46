import { launchBroadcast } from "../harness/launch-store";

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
  "shows each chosen status for at least 10 s at an interval of %i s",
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

it("uses the status text when no saved status is chosen", async () => {
  const app = await launchBroadcast({
    savedStatuses: { isRotationOn: true, items: [SAVED_STATUSES.items[1]] },
  });

  expect(app.listener.getTexts()).toEqual(["AFK"]);
});
