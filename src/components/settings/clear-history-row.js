import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { clearHistory } from "../../redux/thunks/delete-thunks";
import { ConfirmDialog } from "../confirm-dialog";
import { Row } from "../row";
import { Touchable } from "../touchable";

export function ClearHistoryRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    dispatch(clearHistory());
  }

  return (
    <>
      <Touchable
        label={t("settings.clearHistory")}
        onPress={() => setIsConfirming(true)}
      >
        <Row
          icon={Trash2}
          tint="rose"
          title={t("settings.clearHistory")}
          titleColor="danger"
        />
      </Touchable>
      {isConfirming && (
        <ConfirmDialog
          title={t("settings.clearHistoryTitle")}
          message={t("settings.clearHistoryText")}
          confirmLabel={t("settings.clearHistoryConfirm")}
          confirmVariant="danger"
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
