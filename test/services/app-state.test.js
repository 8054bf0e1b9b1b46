import { createAppStateService } from "../../src/services/app-state";
import { mockAppState } from "./mock-app-state";

it.each([
  ["active", true],
  ["inactive", true],
  ["background", false],
])("after a launch as %s, isForeground is %s", (status, expected) => {
  mockAppState(status);

  expect(createAppStateService().isForeground()).toBe(expected);
});

it.each([
  [["inactive", "active"], []],
  [["inactive", "background", "background"], [false]],
  [["background", "inactive"], [false]],
  [
    ["background", "inactive", "active"],
    [false, true],
  ],
])("reports the statuses %j as %j", (statuses, expectedChanges) => {
  const emitStatus = mockAppState("active");
  const changes = [];
  createAppStateService().subscribe((isForeground) =>
    changes.push(isForeground),
  );

  statuses.forEach(emitStatus);

  expect(changes).toEqual(expectedChanges);
});

it("reports nothing after unsubscribe", () => {
  const emitStatus = mockAppState("active");
  const listener = jest.fn();
  const unsubscribe = createAppStateService().subscribe(listener);

  unsubscribe();
  emitStatus("background");

  expect(listener).not.toHaveBeenCalled();
});
