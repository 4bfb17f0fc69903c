import { createContext, type ReactElement, use } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { getToneColor, type Tone } from "../theme/colors";
import { useTheme } from "../theme/theme";
import { type TextVariant, textVariants } from "../theme/typography";

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: Tone;
  align?: "center" | "right";
};

const IsNestedContext = createContext(false);

/** Defaults to body text. Inside another `Text`, an omitted `variant` or `tone` is inherited. */
export function Text({ variant, tone, align, style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  const isNested = use(IsNestedContext);
  const resolvedVariant = isNested ? variant : (variant ?? "body");
  const resolvedTone = isNested ? tone : (tone ?? "default");
  return (
    <IsNestedContext value={true}>
      <NativeText
        maxFontSizeMultiplier={variant === "title" || variant === "heading" ? 1.5 : undefined}
        {...props}
        style={[
          resolvedVariant && textVariants[resolvedVariant],
          resolvedTone && { color: getToneColor(colors, resolvedTone) },
          align && { textAlign: align },
          style,
        ]}
      />
    </IsNestedContext>
  );
}
