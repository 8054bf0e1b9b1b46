import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import { findTranslation } from "../../lang/phrasebook";
import { selectSecondLanguage } from "../../redux/selectors/locale-selectors";
import { sendPhrase } from "../../redux/thunks/phrase-thunks";
import { AppText } from "../app-text";
import { TINT_CLASSES } from "../icon-tile";
import { Touchable } from "../touchable";

export function PhraseTile({ text, tint, ...touchableProps }) {
  const dispatch = useDispatch();
  const translation = findTranslation(text, useSelector(selectSecondLanguage));
  return (
    <Touchable
      isGuarded
      label={text}
      onPress={() => dispatch(sendPhrase(text))}
      className={`flex-1 rounded-2xl ${TINT_CLASSES[tint] ?? "border border-border bg-surface"}`}
      {...touchableProps}
    >
      <View className="min-h-20 grow justify-center p-2.5">
        <AppText variant="heading" className="text-center">
          {text}
        </AppText>
        {translation && (
          <AppText variant="caption" color="muted" className="text-center">
            {translation}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
