import { isOversized } from "../../constants/limits";

// Reducers for the slices that hold a text field's value.

export const EMPTY_FIELD = {
  /** The last value within the input limit. */
  text: "",
  /** A value over the limit, which is never processed or persisted, or null. */
  oversizedText: null,
  /** While the field holds a refill: the last text that the player wrote. */
  displacedText: null,
};

export function getFieldText(state) {
  return state.oversizedText ?? state.text;
}

export function getWrittenText(state) {
  return state.displacedText ?? getFieldText(state);
}

export function setFieldText(state, text) {
  state.displacedText = null;
  if (isOversized(text)) {
    state.oversizedText = text;
  } else {
    state.oversizedText = null;
    state.text = text;
  }
}

export function refillFieldText(state, text) {
  const writtenText = getWrittenText(state);
  setFieldText(state, text);
  state.displacedText = writtenText;
}
