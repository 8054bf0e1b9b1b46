import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useServices } from "../contexts/services-context";
import { useSetting } from "./use-setting";

export function useChatKeepAwake() {
  const { keepAwake } = useServices();
  const [keepChatAwake] = useSetting("keepChatAwake");

  useFocusEffect(
    useCallback(() => {
      keepAwake.setActive("chat", keepChatAwake);
      return () => keepAwake.setActive("chat", false);
    }, [keepAwake, keepChatAwake]),
  );
}
