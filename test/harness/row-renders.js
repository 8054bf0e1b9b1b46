/** Returns a spy that is called for each render of a history or link row. */
export function spyOnRowRenders() {
  return jest.spyOn(require("../../src/components/swipe-row"), "SwipeRow");
}
