const MAX_ENTRY_COUNT = 50;
const MAX_DETAIL_LENGTH = 200;

/** Keeps the most recent errors in memory, for "Copy diagnostics". */
export function createLogger() {
  let entries = [];

  /** `detail` must contain no message, link or resolver address. */
  function logError(source, detail) {
    const text = `${source}: ${detail}`.slice(0, MAX_DETAIL_LENGTH);
    // Repeats are counted, or failing refreshes would evict every other entry.
    const count =
      (entries.find((entry) => entry.text === text)?.count ?? 0) + 1;
    entries = [
      ...entries.filter((entry) => entry.text !== text),
      { timestamp: new Date().toISOString(), text, count },
    ].slice(-MAX_ENTRY_COUNT);
  }

  return { logError, getEntries: () => entries };
}
