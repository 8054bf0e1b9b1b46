import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { useTimestampFormatters } from "../../hooks/use-timestamp-formatters";
import { formatAddress } from "../../network/address";
import { deleteTarget } from "../../redux/thunks/delete-thunks";
import { EditDeleteButtons } from "../edit-delete-buttons";
import { Row } from "../row";
import { Touchable } from "../touchable";
import { AddressWarning } from "./address-warning";
import { TARGET_KIND_TILES } from "./target-kinds";

export function SavedTargetRow({ target, canConnect, onConnect }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDayAndTime } = useTimestampFormatters();
  const { id, label, ip, kind, lastConnectedAt, isActive } = target;
  const usage = isActive
    ? t("connect.inUse")
    : lastConnectedAt && formatDayAndTime(lastConnectedAt);
  const details = [formatAddress(target), usage].filter(Boolean);

  return (
    <View className="rounded-2xl bg-surface pr-1">
      <View className="flex-row items-center">
        <Touchable
          isGuarded
          label={[label, ...details].join(", ")}
          disabled={!canConnect}
          onPress={() => onConnect(target)}
          className="flex-1 pl-4"
        >
          <Row
            {...TARGET_KIND_TILES[kind]}
            title={label}
            subtitle={details.join("\n")}
          />
        </Touchable>
        <EditDeleteButtons
          name={label}
          onEdit={() =>
            router.navigate({ pathname: "/edit-target", params: { id } })
          }
          onDelete={() => dispatch(deleteTarget(id))}
        />
      </View>
      <AddressWarning ip={ip} className="mx-3 mb-3" />
    </View>
  );
}
