import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { probeActiveTarget } from "../../redux/thunks/packet-thunks";
import { Banner } from "../banner";
import { TextButton } from "../text-button";

export function ProbeFailureBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isProbeError = useSelector((state) => state.connection.isProbeError);
  if (!isProbeError) {
    return null;
  }
  return (
    <Banner tone="danger" icon={CircleAlert} text={t("connection.probeFailed")}>
      <TextButton
        isGuarded
        label={t("common.retry")}
        onPress={() => dispatch(probeActiveTarget())}
      />
    </Banner>
  );
}
