import { type Hue, useTheme } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

type Piece = { right: number; top: number; degrees: number; hue: Hue; isRound?: boolean };

/** Offsets from the top right corner, clear of a countdown on the left and a mark on the right. */
const PIECES: readonly Piece[] = [
  { right: 78, top: 2, degrees: 30, hue: "amber" },
  { right: 104, top: 16, degrees: 0, hue: "violet", isRound: true },
  { right: 86, top: 36, degrees: -40, hue: "green" },
  { right: 126, top: -2, degrees: -20, hue: "rose" },
  { right: 120, top: 40, degrees: 65, hue: "blue" },
  { right: 148, top: 22, degrees: 0, hue: "amber", isRound: true },
  { right: 66, top: 58, degrees: 0, hue: "rose", isRound: true },
  { right: -6, top: -4, degrees: -35, hue: "violet" },
];

/** Decorates a date that is today. It covers its parent and takes no touches. */
export function Confetti(): ReactElement {
  const { hues } = useTheme();
  return (
    <View aria-hidden style={styles.layer}>
      {PIECES.map(({ right, top, degrees, hue, isRound }) => (
        <View
          key={right}
          style={[
            styles.piece,
            isRound && styles.roundPiece,
            {
              right,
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
  layer: { position: "absolute", inset: 0, pointerEvents: "none", opacity: 0.8 },
  piece: { position: "absolute", width: 5, height: 13, borderRadius: 3 },
  roundPiece: { width: 6, height: 6 },
});
