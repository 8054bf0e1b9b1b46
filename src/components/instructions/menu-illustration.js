import { View } from "react-native";
import Svg, { Circle, G, Path, Rect, Text } from "react-native-svg";

import { TargetKind } from "../../constants/states";
import { FONT_FAMILIES, THEME_COLORS } from "../../constants/theme";

// The picture is dark in both themes, as the game is.
const { accent, border, bubble, foreground, muted, surface } =
  THEME_COLORS.dark;

function Label({ x, y, fill = bubble, children }) {
  return (
    <Text
      x={x}
      y={y + 5}
      fill={fill}
      fontSize={14}
      fontFamily={FONT_FAMILIES["sans-bold"]}
      textAnchor="middle"
    >
      {children}
    </Text>
  );
}

function Keys() {
  return ["E", "R", "T"].map((letter, index) => (
    <G key={letter}>
      <Rect
        x={8 + index * 36}
        y={39}
        width={32}
        height={32}
        rx={7}
        fill={letter === "R" ? accent : border}
      />
      <Label x={24 + index * 36} y={55} fill={letter === "R" ? bubble : muted}>
        {letter}
      </Label>
    </G>
  ));
}

function Controllers() {
  return ["Y", "B"].map((letter, index) => (
    <G key={letter} transform={`translate(${32 + index * 56} 38)`}>
      <Rect x={-11} y={8} width={22} height={52} rx={11} fill={surface} />
      <Circle r={24} fill={border} />
      <Circle cx={index === 0 ? -11 : 11} cy={10} r={6} fill={bubble} />
      <Circle cy={-7} r={11} fill={accent} />
      <Label x={0} y={-7}>
        {letter}
      </Label>
    </G>
  ));
}

/** The control that opens the game's radial menu on a device of `kind`, and that menu. */
export function MenuIllustration({ kind }) {
  return (
    <View aria-hidden className="rounded-xl bg-bubble px-2">
      <Svg width="100%" height={110} viewBox="0 0 260 110">
        {kind === TargetKind.PC ? <Keys /> : <Controllers />}
        <Path
          d="M126 55h20m-7-7 7 7-7 7"
          stroke={muted}
          strokeWidth={2}
          strokeLinecap="round"
          fill="none"
        />
        <G transform="translate(206 55)">
          <Circle r={46} fill={border} />
          <Path d="M0 0-32.5-32.5A46 46 0 0 1 32.5-32.5z" fill={accent} />
          <Path d="m-33-33 66 66m0-66-66 66" stroke={bubble} strokeWidth={3} />
          <Circle r={14} fill={bubble} />
          <Circle r={4} fill={foreground} />
          <Label x={0} y={-30}>
            OSC
          </Label>
        </G>
      </Svg>
    </View>
  );
}
