import uuid from "react-native-uuid";

import {
  selectActiveTarget,
  selectTargetByAddress,
  targetActivated,
  targetUpdated,
} from "../slices/targets-slice";
import { probeActiveTarget } from "./packet-thunks";

/** A name or kind left at its default keeps the saved target's value. */
export function connectToTarget({ ip, port, label, kind }) {
  return (dispatch, getState) => {
    const savedTarget = selectTargetByAddress(getState(), { ip, port }) ?? {
      id: uuid.v4(),
      label,
      kind,
    };
    dispatch(
      targetActivated({
        id: savedTarget.id,
        label: label === ip ? savedTarget.label : label,
        ip,
        port,
        kind: kind === "unknown" ? savedTarget.kind : kind,
        lastConnectedAt: new Date().toISOString(),
      }),
    );
    return dispatch(probeActiveTarget());
  };
}

export function updateTarget(changes) {
  return (dispatch, getState) => {
    dispatch(targetUpdated(changes));
    if (selectActiveTarget(getState())?.id === changes.id) {
      dispatch(probeActiveTarget());
    }
  };
}
