import uuid from "react-native-uuid";

import { MessageResult, SendKind, TargetKind } from "../../constants/states";
import { selectTranslator } from "../selectors/locale-selectors";
import { gameQueryRequested } from "../slices/connection-slice";
import {
  selectActiveTarget,
  selectTargetByAddress,
  targetActivated,
  targetUpdated,
} from "../slices/targets-slice";
import { toastShown } from "../slices/toast-slice";
import { queueEntry } from "./message-thunks";
import { probeActiveTarget } from "./packet-thunks";

/** A name or kind left at its default keeps the saved target's value. */
export function connectToTarget({
  ip,
  port,
  label = ip,
  kind = TargetKind.UNKNOWN,
}) {
  return (dispatch, getState) => {
    const savedTarget = selectTargetByAddress(getState(), { ip, port }) ?? {
      id: uuid.v4(),
      label,
      ip,
      port,
      kind,
      isConfirmed: false,
    };
    dispatch(
      targetActivated({
        ...savedTarget,
        label: label === ip ? savedTarget.label : label,
        kind: kind === TargetKind.UNKNOWN ? savedTarget.kind : kind,
        lastConnectedAt: new Date().toISOString(),
      }),
    );
    dispatch(probeActiveTarget());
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

/** Gives the active target a new address, or activates the target that has it. */
export function changeActiveAddress({ ip, port }) {
  return (dispatch, getState) => {
    const { id, label, ip: previousIp } = selectActiveTarget(getState());
    if (selectTargetByAddress(getState(), { ip, port })) {
      dispatch(connectToTarget({ ip, port }));
    } else {
      dispatch(
        updateTarget({
          id,
          ip,
          port,
          label: label === previousIp ? ip : label,
        }),
      );
    }
  };
}

export function sendConnectionTest() {
  return (dispatch, getState) => {
    const t = selectTranslator(getState());
    if (getState().connection.testResult !== MessageResult.QUEUED) {
      dispatch(
        queueEntry({
          kind: SendKind.TEST,
          text: t("test.message"),
          waitsInOrder: true,
        }),
      );
    }
    dispatch(gameQueryRequested());
  };
}

export function confirmActiveTarget() {
  return (dispatch, getState) => {
    dispatch(
      targetUpdated({
        id: selectActiveTarget(getState()).id,
        isConfirmed: true,
      }),
    );
    dispatch(toastShown({ messageKey: "toasts.connectionConfirmed" }));
  };
}
