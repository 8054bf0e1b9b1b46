/** `slices` maps a slice name to the fields that are already stored for it. */
export function createFakeStorage(slices = {}) {
  const entries = new Map(
    Object.entries(slices).map(([name, fields]) => [
      `headnote:${name}`,
      JSON.stringify({ _persist: { version: 1, rehydrated: true }, ...fields }),
    ]),
  );

  const storage = {
    entries,
    writeCount: 0,
    readSlice: (name) => JSON.parse(entries.get(`headnote:${name}`)),
    getItem: async (key) => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    async setItem(key, value) {
      storage.writeCount += 1;
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
  };
  return storage;
}
