import type { ReactElement, ReactNode } from "react";
import type { ViewProps, ViewStyle } from "react-native";
import { BaseDivider, BaseHStack, BaseVStack } from "../gluestack";
import { type Spacing, spacing } from "../theme/metrics";
import { useTheme } from "../theme/theme";

type StackProps = {
  gap?: Spacing;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
  style?: ViewProps["style"];
  children: ReactNode;
};

function buildFlexStyle({ gap = "none", align, justify, isFlexible }: StackProps): ViewStyle {
  return {
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: isFlexible ? 1 : undefined,
  };
}

export function Stack(props: StackProps): ReactElement {
  return <BaseVStack style={[buildFlexStyle(props), props.style]}>{props.children}</BaseVStack>;
}

export function Inline(props: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <BaseHStack
      style={[
        buildFlexStyle({ align: "center", ...props }),
        props.isWrapping && { flexWrap: "wrap" },
        props.style,
      ]}
    >
      {props.children}
    </BaseHStack>
  );
}

export function Divider(): ReactElement {
  return <BaseDivider style={{ backgroundColor: useTheme().colors.pressed }} />;
}
