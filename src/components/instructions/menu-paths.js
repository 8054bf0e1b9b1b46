import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TargetKind } from "../../constants/states";
import { AppText } from "../app-text";
import { Icon } from "../icon";
import { OrDivider } from "./or-divider";

/** `path` is a translated string with " > " between its steps. */
function MenuPath({ path }) {
  return (
    <View accessible className="flex-row flex-wrap items-center gap-1">
      {path.split(" > ").map((step, index) => (
        <Fragment key={step}>
          {index > 0 && <Icon icon={ChevronRight} color="muted" size={16} />}
          <View className="max-w-full rounded-xl bg-primary-tint px-2.5 py-1">
            <AppText color="accent">{step}</AppText>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

export function OscMenuPath() {
  const { t } = useTranslation();
  return <MenuPath path={t("instructions.oscPath")} />;
}

/** Where to read the IP address: on a device of `kind`, or on both if it is unknown. */
export function AddressMenuPaths({ kind = TargetKind.UNKNOWN }) {
  const { t } = useTranslation();
  const kinds =
    kind === TargetKind.UNKNOWN ? [TargetKind.PC, TargetKind.HEADSET] : [kind];
  return kinds.map((deviceKind, index) => (
    <Fragment key={deviceKind}>
      {index > 0 && <OrDivider />}
      <AppText variant="strong">
        {t(`instructions.address.${deviceKind}.title`)}
      </AppText>
      <MenuPath path={t(`instructions.address.${deviceKind}.path`)} />
    </Fragment>
  ));
}
