import { selectExpectedBroadcastState } from "../selectors/broadcast-selectors";
import {
  selectIsRotating,
  selectRotatedStatus,
} from "../slices/saved-statuses-slice";
import { broadcastStateChanged, rotationEmptied } from "../slices/status-slice";
import { watchSelector } from "./listener-patterns";

const selectIsRotationEmpty = (state) =>
  state.savedStatuses.isRotationOn && !selectIsRotating(state);

export function addBroadcastListeners(listeners) {
  watchSelector(
    listeners,
    selectExpectedBroadcastState,
    (broadcastState, { dispatch, getState }) => {
      if (broadcastState !== getState().status.state) {
        dispatch(broadcastStateChanged(broadcastState));
      }
    },
  );

  watchSelector(listeners, selectIsRotationEmpty, (isEmpty, api) => {
    if (isEmpty) {
      const lastStatus = selectRotatedStatus(api.getOriginalState());
      api.dispatch(
        rotationEmptied(
          lastStatus?.text ?? api.getState().status.committedText,
        ),
      );
    }
  });
}
