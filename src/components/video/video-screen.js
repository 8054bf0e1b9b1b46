import Clapperboard from "lucide-react-native/icons/clapperboard";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { useFieldRefill } from "../../hooks/use-field-refill";
import { videoTextChanged } from "../../redux/slices/video-form-slice";
import { selectVideoLinks } from "../../redux/slices/video-links-slice";
import { EmptyState } from "../empty-state";
import { ScreenList } from "../scroll-containers";
import { ResolveFailureDialog } from "./resolve-failure-dialog";
import { VideoForm } from "./video-form";
import { VideoLinkRow } from "./video-link-row";

export function VideoScreen() {
  const { t } = useTranslation();
  const links = useSelector(selectVideoLinks);
  const { listRef, refillField } = useFieldRefill(videoTextChanged);
  return (
    <>
      <ScreenList
        ref={listRef}
        data={links}
        renderItem={({ item }) => (
          <VideoLinkRow link={item} onRefill={refillField} />
        )}
        ListHeaderComponent={VideoForm}
        ListEmptyComponent={
          <EmptyState
            icon={Clapperboard}
            title={t("video.emptyTitle")}
            hint={t("video.emptyHint")}
          />
        }
      />
      <ResolveFailureDialog />
    </>
  );
}
