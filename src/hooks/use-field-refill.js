import { useCallback, useRef } from "react";
import { useDispatch } from "react-redux";

/**
 * For a list whose rows refill the field in its header. `refillField(text)`
 * dispatches `createRefillAction(text)` and scrolls the field into view.
 */
export function useFieldRefill(createRefillAction) {
  const dispatch = useDispatch();
  const listRef = useRef(null);
  const refillField = useCallback(
    (text) => {
      dispatch(createRefillAction(text));
      listRef.current.scrollToOffset({ offset: 0 });
    },
    [dispatch, createRefillAction],
  );
  return { listRef, refillField };
}
