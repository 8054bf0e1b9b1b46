import { useRef } from "react";

import { LargeTextContext } from "../../contexts/large-text-context";
import { useChatKeepAwake } from "../../hooks/use-chat-keep-awake";
import { useSetting } from "../../hooks/use-setting";
import { ChatDock } from "./chat-dock";
import { HistoryList } from "./history-list";

export function ChatScreen() {
  const [isLargeText] = useSetting("largeChatText");
  const inputRef = useRef(null);
  useChatKeepAwake("chat");

  return (
    <LargeTextContext value={isLargeText}>
      <HistoryList focusInput={() => inputRef.current.focus()} />
      <ChatDock inputRef={inputRef} />
    </LargeTextContext>
  );
}
