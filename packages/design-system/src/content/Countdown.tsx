import type { ReactElement } from "react";
import { Text } from "../primitives/Text";
import type { Tone } from "../theme/colors";
import { fonts } from "../theme/typography";

const numeralStyles = {
  small: { fontFamily: fonts.serif, fontSize: 22, lineHeight: 28 },
  medium: { fontFamily: fonts.serif, fontSize: 48, lineHeight: 56, marginBottom: -4 },
  large: { fontFamily: fonts.serif, fontSize: 64, lineHeight: 72, marginBottom: -8 },
};

type CountdownProps = {
  /** A number, or a word such as "Today" without `unit`. */
  value: number | string;
  unit?: string;
  size?: keyof typeof numeralStyles;
  tone?: Tone;
};

/** Renders one text node, such as "9 days", so that it is read as one phrase. */
export function Countdown({ value, unit, size = "small", tone }: CountdownProps): ReactElement {
  const isSmall = size === "small";
  const { lineHeight } = numeralStyles[size];
  return (
    <Text tone={tone} maxFontSizeMultiplier={isSmall ? 2 : 1.3} style={numeralStyles[size]}>
      {value}
      {unit !== undefined && " "}
      {unit !== undefined && (
        <Text
          variant={isSmall ? "caption" : "heading"}
          tone={isSmall ? "secondary" : tone}
          // On a phone, a nested line height would replace that of the whole line.
          style={{ lineHeight }}
        >
          {unit}
        </Text>
      )}
    </Text>
  );
}
