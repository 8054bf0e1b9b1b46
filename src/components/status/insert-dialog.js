import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSelector } from "react-redux";

import { MS_PER_MINUTE, PLACEHOLDERS } from "../../chatbox/status-text";
import { selectDateFormatters } from "../../redux/selectors/locale-selectors";
import { selectEpochMs } from "../../redux/slices/wall-clock-slice";
import { AppText } from "../app-text";
import { Dialog } from "../dialog";
import { TextButton } from "../text-button";
import { Touchable } from "../touchable";

const SYMBOLS = ["★", "☆", "☾", "☽", "♡", "♪", "✿", "•", "→", "～"];

export function InsertDialog({ onInsert, onClose }) {
  const { t } = useTranslation();
  const { formatTime } = useSelector(selectDateFormatters);
  const epochMs = useSelector(selectEpochMs);
  const exampleValues = {
    getLocalTime: () => formatTime(epochMs),
    elapsedMs: 125 * MS_PER_MINUTE,
    durationMs: 12 * MS_PER_MINUTE,
  };

  return (
    <Dialog isSheet title={t("status.insert")} onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled">
        {Object.entries(PLACEHOLDERS).map(([name, { token, format }]) => (
          <Touchable
            key={name}
            isGuarded
            label={t(`status.placeholders.${name}`)}
            accessibilityHint={format(exampleValues)}
            onPress={() => onInsert(token)}
            className="flex-row items-center gap-3 py-2"
          >
            <AppText className="flex-1">
              {t(`status.placeholders.${name}`)}
            </AppText>
            <AppText color="muted">{format(exampleValues)}</AppText>
          </Touchable>
        ))}
        <View className="mt-2 flex-row flex-wrap justify-center gap-1">
          {SYMBOLS.map((symbol) => (
            <Touchable
              key={symbol}
              isGuarded
              label={symbol}
              onPress={() => onInsert(symbol)}
              className="basis-[18%] items-center justify-center rounded-2xl border border-border"
            >
              <AppText variant="large">{symbol}</AppText>
            </Touchable>
          ))}
        </View>
      </ScrollView>
      <TextButton isGuarded label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  );
}
