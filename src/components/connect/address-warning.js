import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { getAddressWarning } from "../../network/address-warning";
import { selectNetwork } from "../../redux/slices/device-slice";
import { InlineMessage } from "../inline-message";

export function AddressWarning({ ip, className }) {
  const { t } = useTranslation();
  const warning = getAddressWarning(ip, useSelector(selectNetwork));
  return (
    warning && (
      <InlineMessage
        tone="warning"
        text={t(`connect.warnings.${warning}`)}
        className={className}
      />
    )
  );
}
