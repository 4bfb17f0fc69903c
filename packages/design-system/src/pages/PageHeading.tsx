import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../primitives/Text";
import { spacing } from "../theme/metrics";
import { useIsLargeText } from "../theme/typography";

type PageHeadingProps = {
  title: string;
  subtitle?: ReactNode;
  /** Rendered after the subtitle, as a rating is. */
  subtitleAccessory?: ReactNode;
  /** Rendered before the text, as a 72 pt avatar is; above it at large font scales. */
  leading?: ReactNode;
  /** Rendered above the title, as a large countdown is. */
  overline?: ReactNode;
};

/** The first content of a pushed page. */
export function PageHeading(props: PageHeadingProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.heading}>
      {!isLargeText && props.leading}
      <View style={styles.text}>
        {isLargeText && props.leading ? (
          <View style={styles.stackedLeading}>{props.leading}</View>
        ) : null}
        {props.overline}
        <Text role="heading" variant="title">
          {props.title}
        </Text>
        <View style={styles.subtitleLine}>
          {props.subtitle ? (
            <Text variant="caption" tone="secondary" style={styles.subtitle}>
              {props.subtitle}
            </Text>
          ) : null}
          {props.subtitleAccessory}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingBottom: spacing.lg,
  },
  text: { flex: 1, gap: 2 },
  stackedLeading: { alignSelf: "flex-start", marginBottom: spacing.sm },
  subtitleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  subtitle: { flexShrink: 1 },
});
