import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { useServices } from "../../contexts/services-context";
import { useSetting } from "../../hooks/use-setting";
import { getOversizedMessage } from "../../lang/oversized-message";
import { toastShown } from "../../redux/slices/toast-slice";
import { parseResolverAddress } from "../../video/resolver-address";
import { InlineMessage } from "../inline-message";
import { UrlField } from "../text-field";

/**
 * Saves when editing ends, not on each keystroke: the start of an address can
 * be a valid address on somebody else's host.
 */
export function ResolverField() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { appState } = useServices();
  const [resolverBaseUrl, setResolverBaseUrl] = useSetting("resolverBaseUrl");
  const [text, setText] = useState(resolverBaseUrl ?? "");
  const { url, error } = parseResolverAddress(text);
  const isTypingScheme =
    "https://".startsWith(text) || "http://".startsWith(text);
  const errorText =
    error === "oversized"
      ? getOversizedMessage(t)
      : t("settings.resolverInvalid");

  function saveIfValid() {
    if (!error) {
      setResolverBaseUrl(url);
    }
  }

  const handleAppStateChange = useEffectEvent(saveIfValid);
  const handleUnmount = useEffectEvent(() => {
    saveIfValid();
    if (error) {
      dispatch(
        toastShown({ messageKey: "toasts.resolverNotSaved", isError: true }),
      );
    }
  });

  useEffect(() => {
    const unsubscribe = appState.subscribe(() => handleAppStateChange());
    return () => {
      unsubscribe();
      handleUnmount();
    };
  }, [appState]);

  return (
    <View className="gap-2">
      <UrlField
        label={t("settings.resolver")}
        value={text}
        error={error && !isTypingScheme && errorText}
        onChangeText={setText}
        onBlur={saveIfValid}
      />
      <InlineMessage text={t("settings.resolverHint")} />
    </View>
  );
}
