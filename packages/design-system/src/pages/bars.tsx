import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { type ReactElement, type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";
import { IconAction, type IconActionProps } from "../controls/IconAction";
import { useLabels } from "../labels";
import { Text } from "../primitives/Text";
import { sizes, spacing } from "../theme/metrics";
import { IsHeadingScrolledContext } from "./PageFrame";

/** False entries are skipped, so that an action can be written as `condition && action`. */
type BarActionList = readonly (IconActionProps | false)[];

function BarActions({ actions = [] }: { actions?: BarActionList }): ReactElement {
  return (
    <View style={styles.actions}>
      {actions.map((action) => action && <IconAction key={action.label} {...action} />)}
    </View>
  );
}

type TitleBarProps = {
  title: string;
  eyebrow?: string;
  actions?: BarActionList;
};

/** The bar of a tab's root page. */
export function TitleBar({ title, eyebrow, actions }: TitleBarProps): ReactElement {
  return (
    <View style={styles.titleBar}>
      <View style={styles.titles}>
        {eyebrow ? (
          <Text variant="caption" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {eyebrow}
          </Text>
        ) : null}
        <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.25}>
          {title}
        </Text>
      </View>
      <BarActions actions={actions} />
    </View>
  );
}

type NavigationBarProps = {
  onBack: () => void;
  title?: string;
  /** Shown once the page's own heading has scrolled out of view. */
  scrolledTitle?: string;
  /** Rendered between the back button and the title, as a chat's avatar is. */
  leading?: ReactNode;
  actions?: BarActionList;
};

/** The bar of a pushed page. */
export function NavigationBar({
  onBack,
  title,
  scrolledTitle,
  leading,
  actions,
}: NavigationBarProps): ReactElement {
  const labels = useLabels();
  const isHeadingScrolled = use(IsHeadingScrolledContext);
  const visibleTitle = title ?? (isHeadingScrolled ? scrolledTitle : undefined);
  return (
    <View style={styles.navigationBar}>
      <IconAction icon={ChevronLeft} label={labels.back} onPress={onBack} />
      <View style={styles.navigationTitle}>
        {leading}
        {visibleTitle !== undefined && (
          <Text
            role="heading"
            variant="headline"
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            style={styles.shrink}
          >
            {visibleTitle}
          </Text>
        )}
      </View>
      <BarActions actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row" },
  titleBar: {
    flexDirection: "row",
    alignItems: "flex-end",
    minHeight: 68,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs,
    paddingLeft: sizes.gutter,
    paddingRight: 6,
  },
  titles: { flex: 1, paddingBottom: spacing.xs },
  navigationBar: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.xs,
    paddingLeft: 2,
    paddingRight: 6,
  },
  navigationTitle: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  shrink: { flexShrink: 1 },
});
