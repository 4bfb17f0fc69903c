import { type Hue, useTheme } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

type Piece = { left: `${number}%`; top: number; degrees: number; hue: Hue; isRound?: boolean };

const PIECES: readonly Piece[] = [
  { left: "4%", top: 22, degrees: 0, hue: "amber", isRound: true },
  { left: "22%", top: -2, degrees: -20, hue: "rose" },
  { left: "32%", top: 40, degrees: 65, hue: "blue" },
  { left: "48%", top: 16, degrees: 0, hue: "violet", isRound: true },
  { left: "68%", top: 32, degrees: -40, hue: "green" },
  { left: "80%", top: 2, degrees: 30, hue: "amber" },
  { left: "92%", top: 54, degrees: 0, hue: "rose", isRound: true },
];

/** Decorates a date that is today, spread over the width of its parent. */
export function Confetti(): ReactElement {
  const { hues } = useTheme();
  return (
    <View aria-hidden>
      {PIECES.map(({ left, top, degrees, hue, isRound }) => (
        <View
          key={left}
          style={[
            styles.piece,
            isRound && styles.roundPiece,
            {
              left,
              top,
              backgroundColor: hues[hue].foreground,
              transform: [{ rotate: `${degrees}deg` }],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  piece: { position: "absolute", width: 5, height: 13, borderRadius: 3, opacity: 0.8 },
  roundPiece: { width: 6, height: 6 },
});
