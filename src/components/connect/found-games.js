import Radar from "lucide-react-native/icons/radar";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAnnouncedGames } from "../../hooks/use-announced-games";
import { formatGameAddress } from "../../network/game-list";
import { AppText } from "../app-text";
import { InlineMessage } from "../inline-message";
import { Row } from "../row";
import { SectionLabel } from "../section-label";
import { Touchable } from "../touchable";

export function FoundGames({ onConnect }) {
  const { t } = useTranslation();
  const { canListen, games, hasFailed } = useAnnouncedGames();
  if (!canListen) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t("connect.found")}</SectionLabel>
      {games.length === 0 && (
        // As tall as a row, so that the first game does not move the form.
        <View className="min-h-[66px] justify-center rounded-2xl border border-dashed border-track px-3 py-1">
          <InlineMessage
            icon={Radar}
            text={
              hasFailed ? t("connect.listenFailed") : t("connect.listening")
            }
          />
        </View>
      )}
      {games.map((game) => {
        const address = formatGameAddress(game);
        return (
          <Touchable
            key={address}
            isGuarded
            label={t("connect.gameAt", { address })}
            onPress={() => onConnect(game)}
            className="rounded-2xl border border-green bg-surface px-4"
          >
            <Row icon={Radar} tint="green" title="VRChat" subtitle={address}>
              <AppText variant="control" color="accent">
                {t("connect.useGame")}
              </AppText>
            </Row>
          </Touchable>
        );
      })}
    </>
  );
}
