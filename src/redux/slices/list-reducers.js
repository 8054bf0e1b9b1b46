// Reducers for slices whose state has `items`, an array of records with an `id`.

export function updateItem(state, { payload: changes }) {
  const item = state.items.find(({ id }) => id === changes.id);
  if (item) {
    Object.assign(item, changes);
  }
}

export function removeItem(state, { payload: id }) {
  state.items = state.items.filter((item) => item.id !== id);
}

/** Inserts `item` before the item with `nextId`, or last if there is none. */
export function restoreItem(state, { payload: { item, nextId } }) {
  const nextIndex = state.items.findIndex(({ id }) => id === nextId);
  state.items.splice(
    nextIndex === -1 ? state.items.length : nextIndex,
    0,
    item,
  );
}
