import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactElement, type ReactNode, use } from "react";
import { View } from "react-native";
import { Icon } from "../primitives/Icon";
import { Text } from "../primitives/Text";
import { Touchable } from "../primitives/Touchable";
import type { Tone } from "../theme/colors";
import { radii, spacing } from "../theme/metrics";
import { createThemedStyles } from "../theme/theme";
import { useIsLargeText } from "../theme/typography";
import { RowDividerContext } from "./RowGroup";

type RowProps = {
  title: string;
  titleTone?: Tone;
  /** Text, in which a nested `Text` with a `tone` colours one part. */
  subtitle?: ReactNode;
  /** Block content under the subtitle, such as a progress bar. */
  children?: ReactNode;
  leading?: ReactNode;
  /** A value. It moves under the text at large font scales. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** A fixed-size mark in the position of the chevron. */
  indicator?: ReactNode;
  /** A 44 pt control, rendered beside the row's own button rather than inside it. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  /** Overrides the divider that `RowGroup` and `ListPage` put above the row. */
  hasDivider?: boolean;
  /** Limits the title and the subtitle. 0 removes the limit. */
  maxLineCount?: number;
  onPress?: () => void;
  onLongPress?: () => void;
  role?: "button" | "link" | "radio" | "checkbox";
  isChecked?: boolean;
  accessibilityLabel?: string;
};

export function Row(props: RowProps): ReactElement {
  const { title, subtitle, leading, trailing, leadingControl, trailingControl, onPress } = props;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const followsRow = use(RowDividerContext);
  const hasDivider = props.hasDivider ?? followsRow;
  // At large font scales a wide control wraps under the text, so the divider spans the row.
  const dividerStyle = hasDivider && !isLargeText && styles.divider;
  const mainStyle = [styles.main, isLargeText && styles.wideMain];
  const alignmentStyle = isLargeText && Boolean(subtitle) && styles.topAligned;
  const maxLineCount = props.maxLineCount ?? (isLargeText ? 4 : 2);
  const trailingValue =
    typeof trailing === "string" ? <Text variant="bodyStrong">{trailing}</Text> : trailing;

  const content = (
    <>
      {leading ? <View style={[styles.leading, alignmentStyle]}>{leading}</View> : null}
      <View style={[styles.body, dividerStyle]}>
        <View style={styles.text}>
          <Text variant="bodyMedium" tone={props.titleTone} numberOfLines={maxLineCount}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="secondary" numberOfLines={maxLineCount}>
              {subtitle}
            </Text>
          ) : null}
          {props.children ? <View style={styles.detail}>{props.children}</View> : null}
          {isLargeText && trailingValue}
        </View>
        {!isLargeText && trailingValue ? <View style={styles.value}>{trailingValue}</View> : null}
        {props.indicator}
        {props.hasChevron && <Icon icon={ChevronRight} size={18} tone="secondary" />}
      </View>
    </>
  );

  return (
    <View style={[styles.row, isLargeText && [styles.wrappingRow, hasDivider && styles.divider]]}>
      {leadingControl ? (
        <View style={[styles.leadingControl, alignmentStyle]}>{leadingControl}</View>
      ) : null}
      {onPress ? (
        <Touchable
          role={props.role ?? "button"}
          aria-label={props.accessibilityLabel}
          aria-checked={props.isChecked}
          feedback="highlight"
          onPress={onPress}
          onLongPress={props.onLongPress}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {trailingControl ? (
        <View style={[styles.trailingControl, dividerStyle]}>{trailingControl}</View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row" },
  wrappingRow: { flexWrap: "wrap", justifyContent: "flex-end" },
  // The negative margin lets the pressed highlight extend past the text.
  main: {
    flex: 1,
    flexDirection: "row",
    gap: spacing.md,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
  },
  wideMain: { minWidth: "65%" },
  leading: { justifyContent: "center", paddingVertical: spacing.sm },
  // Beside many lines of large text, a centred mark drifts away from its title.
  topAligned: { justifyContent: "flex-start", paddingTop: 10 },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 48,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
  detail: { marginTop: 6 },
  value: { maxWidth: "50%", alignItems: "flex-end" },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  // Aligns the 22 pt glyph of a 44 pt target with the gutter.
  leadingControl: { justifyContent: "center", marginLeft: -11, marginRight: 3, zIndex: 1 },
  trailingControl: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingVertical: 2,
  },
}));
