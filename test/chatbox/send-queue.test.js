import { createSendQueue, SendKind } from "../../src/chatbox/send-queue";

const SEND_DURATION_MS = 400;

let queue;
let sends;

function enqueueText(text, kind = SendKind.MESSAGE) {
  return queue.enqueue(kind, () => ({ text }));
}

beforeEach(() => {
  jest.useFakeTimers();
  sends = [];
  queue = createSendQueue(({ text }) => {
    sends.push([performance.now(), text]);
    return new Promise((resolve) =>
      setTimeout(resolve, SEND_DURATION_MS, "sent"),
    );
  });
});

it("sends synchronously when it is not rate limited", () => {
  enqueueText("a");

  expect(sends).toEqual([[0, "a"]]);
});

it("does not start the rate limit for an entry that composes nothing", () => {
  queue.enqueue(SendKind.STATUS_REFRESH, () => null);

  enqueueText("a");

  expect(sends).toEqual([[0, "a"]]);
});

describe("while a send is in flight", () => {
  beforeEach(() => {
    enqueueText("a");
  });

  it("measures 1,500 ms from that send's completion", async () => {
    enqueueText("b");
    await jest.runAllTimersAsync();

    expect(sends[1]).toEqual([1900, "b"]);
  });

  it("composes the input at send time", async () => {
    queue.enqueue(SendKind.MESSAGE, () => ({
      text: `at ${performance.now()}`,
    }));
    await jest.runAllTimersAsync();

    expect(sends[1]).toEqual([1900, "at 1900"]);
  });

  it.each([-3_600_000, 3_600_000])(
    "ignores a clock change of %i ms",
    async (offsetMs) => {
      await jest.advanceTimersByTimeAsync(SEND_DURATION_MS);
      jest.setSystemTime(Date.now() + offsetMs);

      enqueueText("b");
      await jest.runAllTimersAsync();

      expect(sends[1]).toEqual([1900, "b"]);
    },
  );

  it.each(Object.values(SendKind))(
    "replaces a queued %s with a newer message",
    async (kind) => {
      const outcome = enqueueText("b", kind);

      enqueueText("c");

      await expect(outcome).resolves.toBe("replaced");
    },
  );

  it.each([SendKind.STATUS_REFRESH, SendKind.LIVE_TYPING])(
    "never replaces a message with a %s",
    async (kind) => {
      enqueueText("b");

      enqueueText("automatic", kind);
      await jest.runAllTimersAsync();

      expect(sends.slice(1)).toEqual([[1900, "b"]]);
    },
  );

  it("cancels a queued entry of the given kind", async () => {
    const outcome = enqueueText("b");

    queue.cancel(SendKind.MESSAGE);

    await expect(outcome).resolves.toBe("canceled");
  });

  it("keeps a queued entry of another kind", async () => {
    const outcome = enqueueText("b");

    queue.cancel(SendKind.STATUS_REFRESH);
    await jest.runAllTimersAsync();

    await expect(outcome).resolves.toBe("sent");
  });
});
