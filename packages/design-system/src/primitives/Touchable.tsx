import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, type ViewProps } from "react-native";
import { useTheme } from "../theme/theme";

type TouchableProps = Omit<PressableProps, "style" | "children" | "onPress" | "disabled"> & {
  onPress: () => void;
  /** "highlight" suits transparent controls, and "dim" suits filled ones. */
  feedback?: "dim" | "highlight";
  isDisabled?: boolean;
  style?: ViewProps["style"];
  children: ReactNode;
};

/** A pressable with the button role and a pressed state. `onPress` receives no event. */
export function Touchable({
  onPress,
  feedback = "dim",
  isDisabled = false,
  style,
  ...props
}: TouchableProps): ReactElement {
  const { colors } = useTheme();
  const pressedStyle = feedback === "dim" ? { opacity: 0.65 } : { backgroundColor: colors.pressed };
  return (
    <Pressable
      role="button"
      {...props}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}
