import { createSlice } from "@reduxjs/toolkit";

import { formatAddress, hasSameAddress } from "../../network/address";
import { createListReducers, findIndex } from "./list-reducers";

const listReducers = createListReducers({
  maxCount: Infinity,
  getKey: formatAddress,
});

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
    targetUpdated(state, { payload: changes }) {
      const target = state.items[findIndex(state, changes.id)];
      const hasNewAddress =
        formatAddress({ ...target, ...changes }) !== formatAddress(target);
      listReducers.updateItem(state, {
        payload: hasNewAddress ? { ...changes, isConfirmed: false } : changes,
      });
    },
    targetRemoved: listReducers.removeItem,
    targetRestored(state, { payload: { item, nextId } }) {
      // A target that was chosen since the removal remains the active one.
      const isActive =
        item.isActive && !state.items.some((target) => target.isActive);
      listReducers.restoreItem(state, {
        payload: { item: { ...item, isActive }, nextId },
      });
    },
  },
});

export const { targetActivated, targetUpdated, targetRemoved, targetRestored } =
  targetsSlice.actions;

export const selectTargets = (state) => state.targets.items;

export const selectActiveTarget = (state) =>
  selectTargets(state).find(({ isActive }) => isActive);

export const selectTargetByAddress = (state, address) =>
  selectTargets(state).find((target) => hasSameAddress(target, address));

export function selectActiveAddress(state) {
  const target = selectActiveTarget(state);
  return target ? formatAddress(target) : null;
}

export const selectHasActiveTarget = (state) =>
  selectActiveTarget(state) !== undefined;
