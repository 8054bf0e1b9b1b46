import { useRef, useState } from "react";

/** Returns a text input's props, and `insertText`, which replaces its selection. */
export function useCursorInsertion(value, onChangeText) {
  const selectionRef = useRef(null);
  // The text to which the selection belongs. A refill replaces it with no event.
  const selectedValueRef = useRef(null);
  // Set only by an insertion: a selection that is always controlled breaks IME composition.
  const [forcedSelection, setForcedSelection] = useState(null);

  function handleChangeText(text) {
    selectedValueRef.current = text;
    onChangeText(text);
  }

  function handleSelectionChange({ nativeEvent }) {
    selectionRef.current = nativeEvent.selection;
    selectedValueRef.current = value;
    setForcedSelection(null);
  }

  function insertText(text) {
    const selection =
      selectedValueRef.current === value ? selectionRef.current : null;
    const before = value.slice(0, selection?.start);
    const after = value.slice(selection?.end ?? value.length);
    const separator = after === "" && /\S$/.test(before) ? " " : "";
    const newValue = before + separator + text + after;
    const cursorIndex = newValue.length - after.length;

    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    setForcedSelection({ value: newValue, selection: selectionRef.current });
    handleChangeText(newValue);
  }

  return {
    inputProps: {
      value,
      selection:
        forcedSelection?.value === value
          ? forcedSelection.selection
          : undefined,
      onChangeText: handleChangeText,
      onSelectionChange: handleSelectionChange,
    },
    insertText,
  };
}
