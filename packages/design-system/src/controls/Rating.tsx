import Circle from "lucide-react-native/icons/circle";
import Heart from "lucide-react-native/icons/heart";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../primitives/Icon";
import { Touchable } from "../primitives/Touchable";
import { radii, sizes } from "../theme/metrics";
import { useIsLargeText } from "../theme/typography";

const SCALES = {
  hearts: { icon: Heart, levels: [1, 2, 3], displaySize: 13 },
  dots: { icon: Circle, levels: [1, 2, 3, 4, 5], displaySize: 8 },
};

type RatingProps = {
  /** "hearts" runs from 1 to 3, and "dots" from 1 to 5. */
  kind: keyof typeof SCALES;
  value: number;
  label: string;
};

/** `label` must state the value, as in "Closeness 4 of 5". */
export function Rating({ kind, value, label }: RatingProps): ReactElement {
  const { icon, levels, displaySize } = SCALES[kind];
  const size = useIsLargeText() ? 1.5 * displaySize : displaySize;
  return (
    <View accessible role="img" aria-label={label} style={styles.display}>
      {levels.map((level) => (
        <Icon
          key={level}
          icon={icon}
          size={size}
          tone={level <= value ? "accent" : "secondary"}
          isFilled={level <= value}
        />
      ))}
    </View>
  );
}

type RatingInputProps = RatingProps & {
  getLevelLabel: (level: number) => string;
  onChange: (value: number) => void;
};

export function RatingInput({
  kind,
  value,
  label,
  getLevelLabel,
  onChange,
}: RatingInputProps): ReactElement {
  const { icon, levels } = SCALES[kind];
  return (
    <View role="radiogroup" aria-label={label} style={styles.input}>
      {levels.map((level) => (
        <Touchable
          key={level}
          role="radio"
          aria-label={getLevelLabel(level)}
          aria-checked={level === value}
          feedback="highlight"
          onPress={() => onChange(level)}
          style={styles.level}
        >
          <Icon
            icon={icon}
            size={26}
            tone={level <= value ? "accent" : "secondary"}
            isFilled={level <= value}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flexDirection: "row", alignItems: "center", gap: 2 },
  input: { flexDirection: "row", marginLeft: -9 },
  level: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
});
