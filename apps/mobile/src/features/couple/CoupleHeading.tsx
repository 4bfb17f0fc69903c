import {
  Avatar,
  createThemedStyles,
  getHueForId,
  Icon,
  Inline,
  radii,
  Stack,
  spacing,
  Text,
} from "@keepdear/design-system";
import Heart from "lucide-react-native/icons/heart";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import type { ReactElement } from "react";
import { View } from "react-native";
import { type Partner, useUser } from "../../session/hooks";

const AVATAR_SIZE = 72;

type CoupleHeadingProps = {
  /** Null draws an empty outline in place of the avatar. */
  partner: Partner | null;
  title: string;
  message: string;
};

/** Both avatars joined by a heart, above a centred title. */
export function CoupleHeading({ partner, title, message }: CoupleHeadingProps): ReactElement {
  const user = useUser();
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Inline justify="center" style={styles.avatars}>
        <View style={styles.ring}>
          <Avatar name={user.displayName} hue={getHueForId(user.id)} size={AVATAR_SIZE} />
        </View>
        <View style={[styles.ring, styles.heart]}>
          <Icon icon={Heart} size={13} tone="onAccent" isFilled />
        </View>
        <View style={styles.ring}>
          {partner ? (
            <Avatar name={partner.displayName} hue={getHueForId(partner.id)} size={AVATAR_SIZE} />
          ) : (
            <View style={styles.placeholder}>
              <Icon icon={UserRoundPlus} size={26} tone="secondary" />
            </View>
          )}
        </View>
      </Inline>
      <Text role="heading" variant="title" align="center" maxFontSizeMultiplier={1.25}>
        {title}
      </Text>
      <Text tone="secondary" align="center">
        {message}
      </Text>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatars: { marginBottom: spacing.sm },
  ring: {
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  heart: { zIndex: 1, marginHorizontal: -15, padding: 6, backgroundColor: colors.accent },
  placeholder: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: AVATAR_SIZE / 2,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.outline,
  },
}));
