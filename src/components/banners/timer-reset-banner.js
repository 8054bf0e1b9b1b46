import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { selectIsResetOfferShown } from "../../redux/selectors/status-selectors";
import {
  resetOfferDeclined,
  sessionReset,
} from "../../redux/slices/status-slice";
import { Banner } from "../banner";
import { TextButton } from "../text-button";

export function TimerResetBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isResetOffered = useSelector(selectIsResetOfferShown);
  if (!isResetOffered) {
    return null;
  }
  return (
    <Banner tone="accent" icon={Timer} text={t("status.resetOffer")}>
      <TextButton
        label={t("status.keepTimer")}
        onPress={() => dispatch(resetOfferDeclined())}
      />
      <TextButton
        label={t("status.resetTimer")}
        onPress={() => dispatch(sessionReset())}
      />
    </Banner>
  );
}
