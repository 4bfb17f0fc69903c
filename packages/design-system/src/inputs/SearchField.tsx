import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconAction } from "../controls/IconAction";
import { useLabels } from "../labels";
import { Icon } from "../primitives/Icon";
import { radii, sizes, spacing } from "../theme/metrics";
import { createThemedStyles } from "../theme/theme";
import { BareInput } from "./BareInput";

type SearchFieldProps = {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ label, ...input }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const labels = useLabels();
  return (
    <View style={styles.box}>
      <Icon icon={Search} size={18} tone="secondary" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...input}
      />
      {input.value !== "" && (
        <IconAction
          icon={X}
          label={labels.clear}
          tone="secondary"
          onPress={() => input.onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
}));
