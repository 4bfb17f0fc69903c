import {
  Button,
  Icon,
  IconAction,
  Inline,
  Stack,
  SurfaceCard,
  spacing,
  Text,
  useSheet,
} from "@keepdear/design-system";
import Copy from "lucide-react-native/icons/copy";
import Link from "lucide-react-native/icons/link";
import Lock from "lucide-react-native/icons/lock";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ShareSheet } from "./ShareSheet";
import { useWishlistLink } from "./useWishlistLink";
import type { Wishlist } from "./wishes";

const ICONS_BY_STATUS = { on: Link, off: Lock, pendingOn: WifiOff, pendingOff: WifiOff };

export function SharingCard({ wishlist }: { wishlist: Wishlist }): ReactElement {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const { status, setSharing, copyLink } = useWishlistLink(wishlist);

  function startSharing(): void {
    setSharing(true);
    openSheet(() => <ShareSheet wishlist={wishlist} />);
  }

  return (
    <SurfaceCard padding="rows">
      <Inline isWrapping justify="flex-end" style={styles.card}>
        <Inline gap="md" style={styles.status}>
          <Icon
            icon={ICONS_BY_STATUS[status]}
            size={18}
            tone={status === "on" ? "success" : "secondary"}
          />
          <Stack style={styles.text}>
            <Text variant="label">{t(`wishlist.share.${status}.title`)}</Text>
            <Text variant="caption" tone="secondary">
              {t(`wishlist.share.${status}.message`)}
            </Text>
          </Stack>
        </Inline>
        <Inline gap="xs">
          {wishlist.sharingEnabled && (
            <IconAction icon={Copy} label={t("wishlist.share.copy")} onPress={copyLink} />
          )}
          <Button size="small" label={t("wishlist.share.button")} onPress={startSharing} />
        </Inline>
      </Inline>
    </SurfaceCard>
  );
}

// The buttons wrap under the text when both do not fit on one line.
const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  status: { flexGrow: 1, flexShrink: 1 },
  text: { flexShrink: 1 },
});
