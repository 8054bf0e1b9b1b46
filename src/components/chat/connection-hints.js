import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import { selectActiveTarget } from "../../redux/slices/targets-slice";
import { AddressWarning } from "../connect/address-warning";
import { ConnectionTestButton } from "../connection-test/connection-test-button";
import { InlineMessage } from "../inline-message";

export function ConnectionHints() {
  const { t } = useTranslation();
  const target = useSelector(selectActiveTarget);
  return (
    <View className="gap-1 pt-1">
      <AddressWarning ip={target.ip} />
      {!target.isConfirmed && (
        <View className="flex-row flex-wrap items-center justify-end gap-x-3">
          <View className="grow basis-[160px]">
            <InlineMessage text={t("connection.reminder")} />
          </View>
          <ConnectionTestButton />
        </View>
      )}
    </View>
  );
}
