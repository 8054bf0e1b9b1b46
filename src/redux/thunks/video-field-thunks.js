import { toastShown } from "../slices/toast-slice";
import {
  videoTextChanged,
  videoTextRefilled,
} from "../slices/video-form-slice";
import { createRefillThunk } from "./undo-thunks";

export const refillVideoText = createRefillThunk({
  selectField: (state) => state.videoForm,
  createRefillAction: videoTextRefilled,
  createRestoreAction: videoTextChanged,
  messageKey: "toasts.linkReplaced",
});

/** Puts all of a pasted or shared `text` into the field, as the player's own text. */
export function fillVideoForm(text) {
  return (dispatch) => {
    // The refill offers Undo for the text that it displaces.
    dispatch(refillVideoText(text));
    dispatch(videoTextChanged(text));
  };
}

export function pasteVideoLink() {
  return async (dispatch, _getState, { services }) => {
    const text = await services.clipboard.readText();
    if (text === "") {
      dispatch(toastShown({ messageKey: "toasts.clipboardEmpty" }));
    } else {
      dispatch(fillVideoForm(text));
    }
  };
}
