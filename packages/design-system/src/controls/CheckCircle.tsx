import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon } from "../primitives/Icon";
import { Touchable } from "../primitives/Touchable";
import { radii, sizes } from "../theme/metrics";
import { createThemedStyles } from "../theme/theme";

export function CheckIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={15} tone="onAccent" />}
    </View>
  );
}

type CheckCircleProps = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function CheckCircle({ label, isChecked, onChange }: CheckCircleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      feedback="highlight"
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <CheckIndicator isChecked={isChecked} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  circle: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
