/**
 * The only module that imports gluestack. Each export is annotated with React Native's own prop
 * types, so that the rest of the workspace never instantiates gluestack's generic ones.
 */
import { config } from "@gluestack-ui/config";
import * as Gluestack from "@gluestack-ui/themed";
import type { ComponentType, ReactElement, ReactNode } from "react";
import type { SwitchProps, ViewProps } from "react-native";
import type { ColorScheme } from "./theme/colors";

const { Badge, Card, Divider, HStack, VStack } = config.components;
const reducedConfig = { ...config, components: { Badge, Card, Divider, HStack, VStack } };

type GluestackProviderProps = {
  colorScheme: ColorScheme;
  children: ReactNode;
};

export function GluestackProvider({ colorScheme, children }: GluestackProviderProps): ReactElement {
  return (
    <Gluestack.StyledProvider config={reducedConfig} colorMode={colorScheme}>
      {children}
    </Gluestack.StyledProvider>
  );
}

type ContainerProps = Pick<ViewProps, "children" | "style">;

export const BaseBadge: ComponentType<ContainerProps> = Gluestack.Badge;
export const BaseCard: ComponentType<ContainerProps & { variant: "ghost" }> = Gluestack.Card;
export const BaseDivider: ComponentType<Pick<ViewProps, "style">> = Gluestack.Divider;
export const BaseHStack: ComponentType<ContainerProps> = Gluestack.HStack;
export const BaseVStack: ComponentType<ContainerProps> = Gluestack.VStack;
export const BaseSpinner: ComponentType<{ color: string }> = Gluestack.Spinner;
export const BaseSwitch: ComponentType<
  Pick<
    SwitchProps,
    "accessible" | "accessibilityLabel" | "value" | "onValueChange" | "disabled"
  > & {
    trackColor: { true: string; false: string };
    thumbColor: string;
    activeThumbColor: string;
    ios_backgroundColor: string;
  }
> = Gluestack.Switch;
