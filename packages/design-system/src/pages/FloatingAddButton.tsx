import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { Icon } from "../primitives/Icon";
import { Touchable } from "../primitives/Touchable";
import { radii, sizes } from "../theme/metrics";
import { createThemedStyles } from "../theme/theme";

export type FloatingAddButtonProps = {
  label: string;
  onPress: () => void;
};

export function FloatingAddButton({ label, onPress }: FloatingAddButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().button}>
      <Icon icon={Plus} size={26} tone="onAccent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
