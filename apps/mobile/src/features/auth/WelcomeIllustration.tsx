import {
  Avatar,
  Countdown,
  createThemedStyles,
  HeroCard,
  IconTile,
  Inline,
  Rating,
  radii,
  Stack,
  spacing,
  Text,
  useIsLargeText,
} from "@keepdear/design-system";
import Coffee from "lucide-react-native/icons/coffee";
import Flower from "lucide-react-native/icons/flower-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

const MIN_WINDOW_HEIGHT = 740;

/** A date, a like and a wish. It is left out where it would push the email field off screen. */
export function WelcomeIllustration(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  if (useIsLargeText() || height < MIN_WINDOW_HEIGHT) return null;
  return (
    <View aria-hidden style={styles.canvas}>
      <Inline gap="sm" style={[styles.card, styles.like]}>
        <IconTile icon={Flower} hue="green" size={28} />
        <Text variant="label">{t("auth.illustration.like")}</Text>
      </Inline>
      <View style={styles.date}>
        <HeroCard>
          <Inline justify="space-between">
            <Countdown value={12} unit={t("auth.illustration.dayUnit")} size="medium" />
            <Avatar name={t("auth.illustration.dateTitle")} hue="violet" />
          </Inline>
          <Text variant="headline">{t("auth.illustration.dateTitle")}</Text>
        </HeroCard>
      </View>
      <Inline gap="md" style={[styles.card, styles.wish]}>
        <IconTile icon={Coffee} hue="amber" />
        <Stack gap="xs">
          <Text variant="label">{t("auth.illustration.wishTitle")}</Text>
          <Rating kind="hearts" value={3} label={t("auth.illustration.wishPriority")} />
        </Stack>
      </Inline>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  canvas: { alignSelf: "center", width: 288, maxWidth: "100%" },
  date: {
    minWidth: 224,
    alignSelf: "flex-start",
    marginLeft: spacing.xs,
    transform: [{ rotate: "-4deg" }],
  },
  card: {
    alignSelf: "flex-end",
    zIndex: 1,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colorScheme === "dark" ? colors.surface : colors.background,
    boxShadow: `0 10px 24px -12px ${colors.shadow}`,
  },
  like: { marginBottom: -spacing.sm, transform: [{ rotate: "5deg" }] },
  wish: { marginTop: -spacing.xs, transform: [{ rotate: "3deg" }] },
}));
