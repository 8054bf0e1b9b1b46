import { router } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { useTargetForm } from "../../hooks/use-target-form";
import { hasSameAddress } from "../../network/address";
import { parseLabelField } from "../../network/target-form";
import { selectHasLocalNetwork } from "../../redux/slices/device-slice";
import {
  selectHasActiveTarget,
  selectTargets,
} from "../../redux/slices/targets-slice";
import { connectToTarget } from "../../redux/thunks/target-thunks";
import { AppText } from "../app-text";
import { WifiBanner } from "../banners/wifi-banner";
import { Button } from "../button";
import { ConnectionTestButton } from "../connection-test/connection-test-button";
import { Dock } from "../dock";
import { HeaderActions } from "../navigation/header-actions";
import { ScreenHeader } from "../navigation/screen-header";
import { Screen } from "../screen";
import { ScreenList } from "../scroll-containers";
import { SectionLabel } from "../section-label";
import { TextButton } from "../text-button";
import { FoundGames } from "./found-games";
import { SavedAddressNotice } from "./saved-address-notice";
import { SavedTargetRow } from "./saved-target-row";
import { TargetFields } from "./target-fields";

function ConnectHeader() {
  const { t } = useTranslation();
  const hasTargets = useSelector(selectTargets).length > 0;
  return (
    <View>
      <AppText role="heading" variant="headline" className="mb-1">
        {t("connect.title")}
      </AppText>
      {!hasTargets && <AppText color="muted">{t("connect.intro")}</AppText>}
      <View className="flex-row flex-wrap gap-x-6">
        <TextButton
          label={t("connect.showMeHow")}
          onPress={() => router.navigate("/instructions")}
        />
        <ConnectionTestButton />
      </View>
      {hasTargets && <SectionLabel>{t("connect.savedDevices")}</SectionLabel>}
    </View>
  );
}

export function ConnectScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const targets = useSelector(selectTargets);
  const hasActiveTarget = useSelector(selectHasActiveTarget);
  const hasLocalNetwork = useSelector(selectHasLocalNetwork);
  const form = useTargetForm();
  const ipInputRef = useRef(null);
  const [hasConnected, setHasConnected] = useState(false);

  // An effect, because the root layout admits Chat only after it has rendered
  // with an active target.
  useEffect(() => {
    if (hasConnected) {
      router.dismissTo("/");
    }
  }, [hasConnected]);

  function connectTo(target) {
    dispatch(connectToTarget(target));
    setHasConnected(true);
  }

  /** A name and kind in the form apply only to a game that is not yet saved. */
  function connectToGame({ ip, port }) {
    const isSaved = targets.some((target) =>
      hasSameAddress(target, { ip, port }),
    );
    const { label, error } = parseLabelField(form.values.label);
    if (isSaved) {
      connectTo({ ip, port });
    } else if (!error) {
      connectTo({ ip, port, label: label || ip, kind: form.values.kind });
    }
  }

  function submitForm() {
    form.showErrors();
    if (form.target === null) {
      // Scrolls the form and its errors into view.
      ipInputRef.current.focus();
    } else if (hasLocalNetwork) {
      connectTo(form.target);
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t("common.appName")}
        hasBackButton={hasActiveTarget && !hasConnected}
      >
        <HeaderActions />
      </ScreenHeader>
      <ScreenList
        data={targets}
        renderItem={({ item }) => (
          <SavedTargetRow
            target={item}
            canConnect={hasLocalNetwork}
            onConnect={connectTo}
          />
        )}
        ListHeaderComponent={ConnectHeader}
        ListFooterComponent={
          <View className="gap-3">
            <FoundGames onConnect={connectToGame} />
            <TargetFields
              form={form}
              ipInputRef={ipInputRef}
              onSubmit={submitForm}
            />
            {targets.length === 0 && (
              <>
                <SectionLabel>{t("connect.savedDevices")}</SectionLabel>
                <AppText variant="caption" color="muted">
                  {t("connect.emptyTitle")}
                </AppText>
              </>
            )}
          </View>
        }
      />
      <Dock
        notices={
          <>
            <SavedAddressNotice form={form} />
            <WifiBanner />
          </>
        }
      >
        <Button
          label={t("connect.submit")}
          disabled={!hasLocalNetwork || form.isOversized}
          onPress={submitForm}
        />
      </Dock>
    </Screen>
  );
}
