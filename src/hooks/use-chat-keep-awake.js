import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useServices } from "../contexts/services-context";
import { useSetting } from "./use-setting";

/** Each screen has its own `tag`, so that one's blur cannot release another's focus. */
export function useChatKeepAwake(tag) {
  const { keepAwake } = useServices();
  const [keepChatAwake] = useSetting("keepChatAwake");

  useFocusEffect(
    useCallback(() => {
      keepAwake.setActive(tag, keepChatAwake);
      return () => keepAwake.setActive(tag, false);
    }, [keepAwake, keepChatAwake, tag]),
  );
}
