import Radar from "lucide-react-native/icons/radar";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { formatGameAddress } from "../../network/game-list";
import {
  changeActiveAddress,
  sendConnectionTest,
} from "../../redux/thunks/target-thunks";
import { Banner } from "../banner";
import { TextButton } from "../text-button";

export function OtherAddressOffer({ game }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function updateDevice() {
    dispatch(changeActiveAddress(game));
    dispatch(sendConnectionTest());
  }

  return (
    <Banner
      tone="success"
      icon={Radar}
      text={t("test.heardElsewhere", { address: formatGameAddress(game) })}
    >
      <TextButton
        isGuarded
        label={t("test.updateDevice")}
        onPress={updateDevice}
      />
    </Banner>
  );
}
