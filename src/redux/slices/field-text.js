import { isOversized } from "../../constants/limits";

// Oversized input stays in its field as `oversizedText`, which is never
// processed or persisted. `text` keeps the last value within the limit.

export function setFieldText(state, text) {
  if (isOversized(text)) {
    state.oversizedText = text;
  } else {
    state.oversizedText = null;
    state.text = text;
  }
}

export function getFieldText(state) {
  return state.oversizedText ?? state.text;
}
