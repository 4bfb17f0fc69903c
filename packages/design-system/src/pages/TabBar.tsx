import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CountBadge } from "../controls/CountBadge";
import { Icon } from "../primitives/Icon";
import { Text } from "../primitives/Text";
import { Touchable } from "../primitives/Touchable";
import { sizes, spacing } from "../theme/metrics";
import { createThemedStyles } from "../theme/theme";

type Tab<Key> = {
  key: Key;
  label: string;
  icon: LucideIcon;
  badgeCount?: number;
};

type TabBarProps<Key> = {
  tabs: readonly Tab<Key>[];
  selectedKey: Key | undefined;
  onSelect: (key: Key) => void;
};

export function TabBar<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: TabBarProps<Key>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ key, label, icon, badgeCount = 0 }) => {
        const isSelected = key === selectedKey;
        const tone = isSelected ? "accent" : "secondary";
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => onSelect(key)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
            <Icon icon={icon} tone={tone} />
            <Text variant="micro" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
            <View style={styles.badge}>
              <CountBadge count={badgeCount} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    height: sizes.tabBar,
  },
  // Marks the selected tab by shape as well as by colour.
  indicator: { position: "absolute", top: -1, width: 28, height: 2, borderRadius: 1 },
  selectedIndicator: { backgroundColor: colors.accent },
  badge: { position: "absolute", top: spacing.xs, left: "55%" },
}));
