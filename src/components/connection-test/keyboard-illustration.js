import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { THEME_COLORS } from "../../constants/theme";
import { AppText } from "../app-text";

const KEY_COUNTS = [9, 8, 6];
const KEY_PITCH = 23;
const ROW_PITCH = 20;
const WIDTH = KEY_COUNTS[0] * KEY_PITCH;

/** The game's keyboard popup, with `text` in its field. */
export function KeyboardIllustration({ text }) {
  return (
    <View className="max-w-full items-center gap-2 self-center rounded-2xl bg-bubble p-2.5">
      <View className="self-stretch rounded-lg border border-track px-2.5 py-1.5">
        <AppText variant="caption" color="on-primary">
          {text}
        </AppText>
      </View>
      <Svg aria-hidden width={WIDTH} height={KEY_COUNTS.length * ROW_PITCH - 4}>
        {KEY_COUNTS.flatMap((keyCount, rowIndex) =>
          Array.from({ length: keyCount }, (_, keyIndex) => (
            <Rect
              key={`${rowIndex} ${keyIndex}`}
              x={(WIDTH - keyCount * KEY_PITCH) / 2 + keyIndex * KEY_PITCH + 2}
              y={rowIndex * ROW_PITCH}
              width={19}
              height={16}
              rx={4}
              fill={THEME_COLORS.dark.border}
            />
          )),
        )}
      </Svg>
    </View>
  );
}
