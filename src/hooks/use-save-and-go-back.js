import { useEffect, useEffectEvent, useState } from "react";

import { useGoBack } from "./use-go-back";

/**
 * Returns `[isSaved, finishEditing]`. The screen closes only after it has
 * rendered as saved, or its DiscardGuard would still ask.
 */
export function useSaveAndGoBack() {
  const [isSaved, setIsSaved] = useState(false);
  const goBack = useEffectEvent(useGoBack());
  useEffect(() => {
    if (isSaved) {
      goBack();
    }
  }, [isSaved]);
  return [isSaved, () => setIsSaved(true)];
}
