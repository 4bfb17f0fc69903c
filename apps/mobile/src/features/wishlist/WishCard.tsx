import {
  createThemedStyles,
  durationsMs,
  getHueForId,
  Icon,
  radii,
  Stack,
  spacing,
  Text,
  Touchable,
  useTheme,
} from "@keepdear/design-system";
import { Image } from "expo-image";
import Gift from "lucide-react-native/icons/gift";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useParentPhoto } from "../photos/hooks";
import { useWishSummary } from "./useWishSummary";
import { WishPriority } from "./WishPriority";
import type { Wish } from "./wishes";

/** A wish in the two-column grid. */
export function WishCard({ wish, onPress }: { wish: Wish; onPress(): void }): ReactElement {
  const styles = useStyles();
  const hue = useTheme().hues[getHueForId(wish.id)];
  const photo = useParentPhoto("wishItemId", wish.id);
  const summary = useWishSummary(wish);
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <View style={[styles.picture, { backgroundColor: hue.fill }]}>
        <Icon icon={Gift} size={48} color={hue.foreground} />
        {photo && (
          <Image
            source={photo}
            alt=""
            recyclingKey={wish.id}
            cachePolicy="memory"
            transition={durationsMs.fast}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Stack>
        <Text variant="bodyMedium" numberOfLines={2}>
          {wish.title}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {summary}
        </Text>
      </Stack>
      <View style={styles.priority}>
        <WishPriority wish={wish} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
  picture: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.lg,
    overflow: "hidden",
  },
  priority: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
}));
