import Copy from "lucide-react-native/icons/copy";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { copyDiagnostics } from "../../redux/thunks/diagnostics-thunks";
import { Row } from "../row";
import { Touchable } from "../touchable";

export function CopyDiagnosticsRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Touchable
      label={t("settings.copyDiagnostics")}
      accessibilityHint={t("settings.copyDiagnosticsHint")}
      onPress={() => dispatch(copyDiagnostics())}
    >
      <Row
        icon={Copy}
        tint="cyan"
        title={t("settings.copyDiagnostics")}
        subtitle={t("settings.copyDiagnosticsHint")}
      />
    </Touchable>
  );
}
