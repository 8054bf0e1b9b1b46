import CircleAlert from "lucide-react-native/icons/circle-alert";
import Info from "lucide-react-native/icons/info";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { useToastText } from "../hooks/use-toast-text";
import { selectToast } from "../redux/slices/toast-slice";
import { enableStackingAndRetry } from "../redux/thunks/message-thunks";
import { undoToastActions } from "../redux/thunks/undo-thunks";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { TextButton } from "./text-button";

export function Toast() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);
  const text = useToastText();
  if (!toast) {
    return null;
  }
  const { isError, undoActions, replacedMessageId } = toast;
  return (
    <View
      className={`my-1 flex-row flex-wrap items-center justify-end gap-x-3 rounded-2xl border bg-surface px-4 ${isError ? "border-danger" : "border-primary"}`}
    >
      <View className="grow basis-[170px] flex-row items-center gap-3 py-2.5">
        <Icon
          icon={isError ? CircleAlert : Info}
          color={isError ? "danger" : "accent"}
        />
        <AppText role="alert" className="shrink">
          {text}
        </AppText>
      </View>
      {undoActions && (
        <TextButton
          isGuarded
          label={t("common.undo")}
          onPress={() => dispatch(undoToastActions())}
        />
      )}
      {replacedMessageId && (
        <TextButton
          isGuarded
          label={t("toasts.stackAndSend")}
          onPress={() => dispatch(enableStackingAndRetry(replacedMessageId))}
        />
      )}
    </View>
  );
}
