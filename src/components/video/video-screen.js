import Clapperboard from "lucide-react-native/icons/clapperboard";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { selectSavedLinks } from "../../redux/slices/saved-links-slice";
import { selectVideoLinks } from "../../redux/slices/video-links-slice";
import { refillVideoText } from "../../redux/thunks/video-field-thunks";
import { TabBanners } from "../banners/tab-banners";
import { Dock } from "../dock";
import { EmptyState } from "../empty-state";
import { ScreenList } from "../scroll-containers";
import { SectionLabel } from "../section-label";
import { ResolveFailureDialog } from "./resolve-failure-dialog";
import { VideoButtons } from "./video-buttons";
import { VideoForm } from "./video-form";
import { RecentLinkRow, SavedLinkRow } from "./video-link-row";
import { VideoSendNotice } from "./video-send-notice";

export function VideoScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const savedLinks = useSelector(selectSavedLinks);
  const recentLinks = useSelector(selectVideoLinks);
  const error = useSelector((state) => state.videoForm.error);
  const listRef = useRef(null);

  // The error is under the field, which can be scrolled away from the docked button.
  useEffect(() => {
    if (error) {
      listRef.current.scrollToOffset({ offset: 0 });
    }
  }, [error]);

  function refillField(url) {
    dispatch(refillVideoText(url));
    listRef.current.scrollToOffset({ offset: 0 });
  }

  function renderLink({ item }) {
    const LinkRow = savedLinks.includes(item) ? SavedLinkRow : RecentLinkRow;
    return (
      <View className="gap-3">
        {item === savedLinks[0] && (
          <SectionLabel>{t("video.savedLinks")}</SectionLabel>
        )}
        {item === recentLinks[0] && (
          <SectionLabel>{t("video.recentLinks")}</SectionLabel>
        )}
        <LinkRow link={item} onRefill={refillField} />
      </View>
    );
  }

  return (
    <>
      <ScreenList
        ref={listRef}
        data={[...savedLinks, ...recentLinks]}
        renderItem={renderLink}
        ListHeaderComponent={VideoForm}
        ListEmptyComponent={
          <EmptyState
            icon={Clapperboard}
            title={t("video.emptyTitle")}
            hint={t("video.emptyHint")}
          />
        }
      />
      <Dock
        notices={
          <>
            <VideoSendNotice />
            <TabBanners />
          </>
        }
      >
        <VideoButtons />
      </Dock>
      <ResolveFailureDialog />
    </>
  );
}
