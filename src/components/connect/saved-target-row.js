import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { useTimestampFormatters } from "../../hooks/use-timestamp-formatters";
import { deleteTarget } from "../../redux/thunks/delete-thunks";
import { IconButton } from "../icon-button";
import { Row } from "../row";
import { Touchable } from "../touchable";
import { TARGET_KIND_TILES } from "./target-kinds";

export function SavedTargetRow({ target, canConnect, onConnect }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDayAndTime } = useTimestampFormatters();
  const { id, label, ip, port, kind, lastConnectedAt, isActive } = target;
  const usage = isActive
    ? t("connect.inUse")
    : lastConnectedAt && formatDayAndTime(lastConnectedAt);
  const details = [`${ip}:${port}`, usage].filter(Boolean);

  return (
    <View className="flex-row items-center rounded-2xl bg-surface pr-1">
      <Touchable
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
      <IconButton
        variant="plain"
        icon={Pencil}
        label={t("common.editItem", { name: label })}
        onPress={() =>
          router.navigate({ pathname: "/edit-target", params: { id } })
        }
      />
      <IconButton
        variant="plain"
        icon={Trash2}
        label={t("common.deleteItem", { name: label })}
        onPress={() => dispatch(deleteTarget(id))}
      />
    </View>
  );
}
