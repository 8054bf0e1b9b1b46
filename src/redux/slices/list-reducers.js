// Reducers for slices whose state has `items`, an array of records with an `id`.

/**
 * Returns reducers that never let the list exceed `maxCount` or hold two items
 * with the same `getKey(item)`. With `evictsOldest`, an insertion into a full
 * list drops the last item. Otherwise the insertion is ignored.
 */
export function createListReducers({ maxCount, getKey, evictsOldest = false }) {
  function isDuplicate(state, item) {
    return state.items.some(
      (other) => other.id !== item.id && getKey(other) === getKey(item),
    );
  }

  function insertItem(state, item, index) {
    const hasCapacity = evictsOldest || state.items.length < maxCount;
    if (
      hasCapacity &&
      findIndex(state, item.id) === -1 &&
      !isDuplicate(state, item)
    ) {
      state.items.splice(index, 0, item);
      state.items.splice(maxCount);
    }
  }

  return {
    appendItem(state, { payload: item }) {
      insertItem(state, item, state.items.length);
    },
    updateItem(state, { payload: changes }) {
      const item = state.items[findIndex(state, changes.id)];
      if (item && !isDuplicate(state, { ...item, ...changes })) {
        Object.assign(item, changes);
      }
    },
    moveItem(state, { payload: { fromIndex, toIndex } }) {
      state.items.splice(toIndex, 0, ...state.items.splice(fromIndex, 1));
    },
    removeItem(state, { payload: id }) {
      state.items = state.items.filter((item) => item.id !== id);
    },
    /** Inserts `item` before the item with `nextId`, or last if there is none. */
    restoreItem(state, { payload: { item, nextId } }) {
      const nextIndex = findIndex(state, nextId);
      insertItem(
        state,
        item,
        nextIndex === -1 ? state.items.length : nextIndex,
      );
    },
  };
}

export function findIndex(state, id) {
  return state.items.findIndex((item) => item.id === id);
}

/** Replaces the built-in items with their translations, until the list is customized. */
export function setDefaultItems(state, { payload: defaultItems }) {
  // Stored data can have the player's items and no `isCustomized`.
  const isDefault = (item) => defaultItems.some(({ id }) => id === item.id);
  if (!state.isCustomized && state.items.every(isDefault)) {
    state.items = defaultItems;
  }
}

export function markCustomized(state) {
  state.isCustomized = true;
}
