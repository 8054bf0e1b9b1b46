import { selectToast, toastDismissed, toastShown } from "../slices/toast-slice";

export function undoToastActions() {
  return (dispatch, getState) => {
    const { undoActions = [], isDeletion } = selectToast(getState()) ?? {};
    dispatch(toastDismissed());
    for (const action of undoActions) {
      const previousState = getState();
      dispatch(action);
      // A list's reducer ignores an item that is a duplicate or over its limit.
      if (isDeletion && getState() === previousState) {
        dispatch(
          toastShown({ messageKey: "toasts.undoRefused", isError: true }),
        );
      }
    }
  };
}

/** Returns a thunk creator that refills a field, with Undo if it displaces the player's text. */
export function createRefillThunk({
  selectField,
  createRefillAction,
  createRestoreAction,
  messageKey,
}) {
  return (text) => (dispatch, getState) => {
    dispatch(createRefillAction(text));
    const { displacedText } = selectField(getState());
    if (displacedText !== "" && displacedText !== text) {
      dispatch(
        toastShown({
          messageKey,
          undoActions: [createRestoreAction(displacedText)],
        }),
      );
    }
  };
}
