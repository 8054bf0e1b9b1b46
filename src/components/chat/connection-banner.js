import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { probeActiveTarget } from "../../redux/thunks/packet-thunks";
import { Banner } from "../banner";
import { InlineMessage } from "../inline-message";
import { TextButton } from "../text-button";
import { Touchable } from "../touchable";

export function ConnectionBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isProbeError = useSelector((state) => state.connection.isProbeError);
  return (
    <>
      <Touchable
        role="link"
        label={t("connection.reminder")}
        onPress={() => router.navigate("/instructions?section=troubleshooting")}
        className="-mt-1 justify-center pb-2"
      >
        <InlineMessage text={t("connection.reminder")} />
      </Touchable>
      {isProbeError && (
        <View className="mb-3">
          <Banner
            tone="danger"
            icon={CircleAlert}
            text={t("connection.probeFailed")}
          >
            <TextButton
              label={t("common.retry")}
              onPress={() => dispatch(probeActiveTarget())}
            />
          </Banner>
        </View>
      )}
    </>
  );
}
