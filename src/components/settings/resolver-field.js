import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import { useServices } from "../../contexts/services-context";
import { useSetting } from "../../hooks/use-setting";
import { getOversizedMessage } from "../../lang/oversized-message";
import { toastShown } from "../../redux/slices/toast-slice";
import { testResolver } from "../../redux/thunks/resolver-thunks";
import { parseResolverAddress } from "../../video/resolver-address";
import { InlineMessage } from "../inline-message";
import { TextButton } from "../text-button";
import { UrlField } from "../text-field";
import { ResolverTestResult } from "./resolver-test-result";

/**
 * Saves when the player ends editing, not on a keystroke or on leaving the app:
 * the start of an address can be a valid address on a third party's host.
 */
export function ResolverField() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { appState } = useServices();
  const [resolverBaseUrl, setResolverBaseUrl] = useSetting("resolverBaseUrl");
  const [text, setText] = useState(resolverBaseUrl ?? "");
  const [lastTest, setLastTest] = useState(null);
  const { url, error } = parseResolverAddress(text);
  const currentTest = lastTest?.url === url ? lastTest : null;
  const isTypingScheme =
    "https://".startsWith(text) || "http://".startsWith(text);
  const errorText =
    error === "oversized"
      ? getOversizedMessage(t)
      : t("settings.resolverInvalid");

  function saveIfValid() {
    if (!error && appState.isForeground()) {
      setResolverBaseUrl(url);
    }
  }

  async function runTest() {
    saveIfValid();
    setLastTest({ url, reply: null });
    const reply = await dispatch(testResolver(url));
    setLastTest((current) => (current.url === url ? { url, reply } : current));
  }

  const handleScreenRemoval = useEffectEvent(() => {
    saveIfValid();
    if (error) {
      dispatch(
        toastShown({ messageKey: "toasts.resolverNotSaved", isError: true }),
      );
    }
  });

  useEffect(
    () => navigation.addListener("beforeRemove", () => handleScreenRemoval()),
    [navigation],
  );

  return (
    <View className="gap-2">
      <UrlField
        label={t("settings.resolver")}
        value={text}
        error={error && !isTypingScheme && errorText}
        onChangeText={setText}
        onBlur={saveIfValid}
      >
        <TextButton
          isGuarded
          label={t("resolver.test")}
          disabled={!url || currentTest?.reply === null}
          onPress={runTest}
        />
      </UrlField>
      {currentTest && <ResolverTestResult reply={currentTest.reply} />}
      <InlineMessage text={t("settings.resolverHint")} />
    </View>
  );
}
