import { createSlice } from "@reduxjs/toolkit";

import { removeItem, restoreItem, updateItem } from "./list-reducers";

export const targetsSlice = createSlice({
  name: "targets",
  initialState: { items: [] },
  reducers: {
    targetActivated(state, { payload: target }) {
      const otherTargets = state.items
        .filter(({ id }) => id !== target.id)
        .map((otherTarget) => ({ ...otherTarget, isActive: false }));
      state.items = [{ ...target, isActive: true }, ...otherTargets];
    },
    targetUpdated: updateItem,
    targetRemoved: removeItem,
    targetRestored(state, { payload: { item, nextId } }) {
      // Another target may have become active since the removal.
      restoreItem(state, {
        payload: { item: { ...item, isActive: false }, nextId },
      });
    },
  },
});

export const { targetActivated, targetUpdated, targetRemoved, targetRestored } =
  targetsSlice.actions;

export const selectTargets = (state) => state.targets.items;

export const selectActiveTarget = (state) =>
  selectTargets(state).find(({ isActive }) => isActive);

export const selectTargetByAddress = (state, { ip, port }) =>
  selectTargets(state).find(
    (target) => target.ip === ip && target.port === port,
  );

export function selectActiveAddress(state) {
  const target = selectActiveTarget(state);
  return target ? `${target.ip}:${target.port}` : null;
}

export const selectHasActiveTarget = (state) =>
  selectActiveTarget(state) !== undefined;
