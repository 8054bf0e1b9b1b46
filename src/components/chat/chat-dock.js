import { DictationPhase } from "../../constants/states";
import { useDictation } from "../../hooks/use-dictation";
import { useIsShortScreen } from "../../hooks/use-is-short-screen";
import { TabBanners } from "../banners/tab-banners";
import { Dock } from "../dock";
import { BroadcastBanner } from "./broadcast-banner";
import { ChunkProgress } from "./chunk-progress";
import { Composer } from "./composer";
import { DictationNotice } from "./dictation-notice";
import { DraftLengthNotice } from "./draft-length-notice";
import { EditNotice } from "./edit-notice";
import { LiveTypingNotice } from "./live-typing-notice";
import { PhraseStrip } from "./phrase-strip";
import { ProbeFailureBanner } from "./probe-failure-banner";
import { SendChunksButton } from "./send-chunks-button";

export function ChatDock({ inputRef }) {
  const dictation = useDictation();
  const isShortScreen = useIsShortScreen();
  return (
    <Dock
      // Notices that a keystroke can mount or unmount are above those with buttons.
      notices={
        <>
          <DraftLengthNotice />
          <LiveTypingNotice />
          <TabBanners />
          <ProbeFailureBanner />
          <DictationNotice dictation={dictation} />
          <EditNotice />
          <BroadcastBanner />
          <ChunkProgress />
        </>
      }
    >
      <SendChunksButton
        disabled={dictation.phase === DictationPhase.LISTENING}
      />
      {!isShortScreen && <PhraseStrip />}
      <Composer
        inputRef={inputRef}
        dictation={dictation}
        isShort={isShortScreen}
      />
    </Dock>
  );
}
