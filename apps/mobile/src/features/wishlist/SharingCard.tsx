import { Button, Icon, IconAction, Row, SurfaceCard, useSheet } from "@keepdear/design-system";
import Copy from "lucide-react-native/icons/copy";
import Link from "lucide-react-native/icons/link";
import Lock from "lucide-react-native/icons/lock";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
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
      <Row
        title={t(`wishlist.share.${status}.title`)}
        subtitle={t(`wishlist.share.${status}.message`)}
        leading={
          <Icon
            icon={ICONS_BY_STATUS[status]}
            size={18}
            tone={status === "on" ? "success" : "secondary"}
          />
        }
        trailingControl={
          <>
            {wishlist.sharingEnabled && (
              <IconAction icon={Copy} label={t("wishlist.share.copy")} onPress={copyLink} />
            )}
            <Button size="small" label={t("wishlist.share.button")} onPress={startSharing} />
          </>
        }
      />
    </SurfaceCard>
  );
}
