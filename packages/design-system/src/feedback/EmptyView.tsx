import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconTile } from "../content/marks";
import { Button, type ButtonProps } from "../controls/Button";
import { Text } from "../primitives/Text";
import { spacing } from "../theme/metrics";
import { useIsLargeText } from "../theme/typography";

/** One icon, or three in the order left, centre, right. */
type FannedIcons = readonly [LucideIcon] | readonly [LucideIcon, LucideIcon, LucideIcon];

function FannedTiles({ icons }: { icons: FannedIcons }): ReactElement {
  if (icons.length === 1) {
    return (
      <View style={styles.tiles}>
        <IconTile icon={icons[0]} size={96} />
      </View>
    );
  }
  return (
    <View style={styles.tiles}>
      <View style={styles.leftTile}>
        <IconTile icon={icons[0]} hue="amber" size={76} />
      </View>
      <View style={styles.centerTile}>
        <IconTile icon={icons[1]} size={96} />
      </View>
      <View style={styles.rightTile}>
        <IconTile icon={icons[2]} hue="violet" size={76} />
      </View>
    </View>
  );
}

type EmptyViewProps = {
  icons?: FannedIcons;
  title: string;
  message?: string;
  /** Rendered as a primary, an outline and a text button, in that order. */
  actions?: readonly ButtonProps[];
};

const ACTION_VARIANTS = ["primary", "outline"] as const;

/** With a `title` alone it is a quiet note, for a filter or a search that matches nothing. */
export function EmptyView({ icons, title, message, actions = [] }: EmptyViewProps): ReactElement {
  // At large font scales the illustration would push the actions off the screen.
  const isLargeText = useIsLargeText();
  if (!icons && message === undefined && actions.length === 0) {
    return (
      <Text tone="secondary" align="center" style={styles.note}>
        {title}
      </Text>
    );
  }
  return (
    <View style={[styles.container, isLargeText && styles.wideContainer]}>
      {icons && !isLargeText && <FannedTiles icons={icons} />}
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center" style={styles.title}>
          {isLargeText ? title.replaceAll("\n", " ") : title}
        </Text>
        {message !== undefined && (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} variant={ACTION_VARIANTS[index] ?? "text"} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.xl,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl,
  },
  wideContainer: { paddingHorizontal: 0, paddingVertical: spacing.lg },
  note: { paddingVertical: 2 * spacing.xxl },
  tiles: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.md,
  },
  leftTile: { marginRight: -14, transform: [{ rotate: "-10deg" }] },
  centerTile: { zIndex: 1 },
  rightTile: { marginLeft: -14, transform: [{ rotate: "10deg" }] },
  text: { gap: spacing.sm },
  title: { fontSize: 24, lineHeight: 30 },
  actions: { gap: 10 },
});
