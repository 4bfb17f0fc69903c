import type { LucideIcon } from "lucide-react-native";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { View } from "react-native";
import { type TextAction, TextActionButton } from "../content/SectionLabel";
import { Icon } from "../primitives/Icon";
import { Text } from "../primitives/Text";
import { radii, sizes, spacing } from "../theme/metrics";
import { createThemedStyles, useTheme } from "../theme/theme";
import { useIsLargeText } from "../theme/typography";

const ICONS_BY_KIND = {
  info: Info,
  offline: WifiOff,
  warning: TriangleAlert,
  error: TriangleAlert,
};

type BannerProps = {
  kind?: keyof typeof ICONS_BY_KIND;
  message: string;
  icon?: LucideIcon;
  action?: TextAction;
  /** Spans the screen without rounded corners, for a page's `banner` prop. */
  isFullWidth?: boolean;
};

export function Banner({
  kind = "info",
  message,
  icon = ICONS_BY_KIND[kind],
  action,
  isFullWidth = false,
}: BannerProps): ReactElement {
  const { colors, hues } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isUrgent = kind === "warning" || kind === "error";
  const urgentColor = kind === "error" ? colors.danger : hues.amber.foreground;
  return (
    <View style={[styles.banner, isFullWidth ? styles.fullWidth : styles.inset]}>
      <Icon icon={icon} size={16} color={isUrgent ? urgentColor : colors.secondaryText} />
      <Text
        role="alert"
        aria-live="polite"
        variant="caption"
        tone={isUrgent ? "default" : "secondary"}
        style={[styles.message, isLargeText && styles.wideMessage]}
      >
        {message}
      </Text>
      {action && <TextActionButton {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.sm,
    backgroundColor: colors.surface,
  },
  inset: { paddingHorizontal: spacing.md, borderRadius: radii.md },
  // Translucent, so that it leaves no opaque band across a header gradient.
  fullWidth: {
    marginBottom: spacing.sm,
    paddingHorizontal: sizes.gutter,
    backgroundColor: colors.pressed,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  // Wraps the action under the message.
  wideMessage: { minWidth: "80%" },
}));
