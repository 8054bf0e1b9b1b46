import { router, useNavigation } from "expo-router";
import Gamepad2 from "lucide-react-native/icons/gamepad-2";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { selectIsWifiOn } from "../../redux/slices/device-slice";
import {
  selectHasActiveTarget,
  selectTargets,
} from "../../redux/slices/targets-slice";
import { connectToTarget } from "../../redux/thunks/target-thunks";
import { AppText } from "../app-text";
import { StorageBanner } from "../banners/storage-banner";
import { EmptyState } from "../empty-state";
import { HeaderActions } from "../navigation/header-actions";
import { ScreenHeader } from "../navigation/screen-header";
import { Screen } from "../screen";
import { ScreenList } from "../scroll-containers";
import { SectionLabel } from "../section-label";
import { TextButton } from "../text-button";
import { SavedTargetRow } from "./saved-target-row";
import { TargetForm } from "./target-form";
import { WifiStateCard } from "./wifi-state-card";

export function ConnectScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const targets = useSelector(selectTargets);
  const hasActiveTarget = useSelector(selectHasActiveTarget);
  const isWifiOn = useSelector(selectIsWifiOn);
  const [hasConnected, setHasConnected] = useState(false);

  // An effect, because the root layout admits Chat only after it has rendered
  // with an active target.
  useEffect(() => {
    if (hasConnected) {
      router.dismissTo("/");
    }
  }, [hasConnected]);

  function handleConnect(target) {
    dispatch(connectToTarget(target));
    setHasConnected(true);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t("common.appName")}
        hasBackButton={hasActiveTarget && navigation.canGoBack()}
      >
        <HeaderActions />
      </ScreenHeader>
      <ScreenList
        data={targets}
        renderItem={({ item }) => (
          <SavedTargetRow
            target={item}
            canConnect={isWifiOn}
            onConnect={handleConnect}
          />
        )}
        ListHeaderComponent={
          <View className="gap-3">
            <StorageBanner />
            <View className="items-start">
              <AppText role="heading" variant="headline" className="mb-1">
                {t("connect.title")}
              </AppText>
              <AppText color="muted">{t("connect.intro")}</AppText>
              <TextButton
                label={t("connect.showMeHow")}
                onPress={() => router.navigate("/instructions")}
              />
            </View>
            <WifiStateCard />
            <TargetForm
              submitLabel={t("connect.submit")}
              isSubmitDisabled={!isWifiOn}
              onSubmit={handleConnect}
            />
            <SectionLabel>{t("connect.savedDevices")}</SectionLabel>
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Gamepad2}
            title={t("connect.emptyTitle")}
            hint={t("connect.emptyHint")}
          />
        }
      />
    </Screen>
  );
}
