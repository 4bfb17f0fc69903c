import {
  Banner,
  Button,
  Icon,
  Row,
  RowGroup,
  Sheet,
  SwitchRow,
  useCurrentSheet,
} from "@keepdear/design-system";
import { router } from "expo-router";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Globe from "lucide-react-native/icons/globe";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LinkCard } from "../../components/LinkCard";
import { useDeviceSetting } from "../../lib/useDeviceSetting";
import { useRow } from "../../sync/hooks";
import { useWishlistLink } from "./useWishlistLink";
import type { Wishlist } from "./wishes";

export function ShareSheet({ wishlist: openedWishlist }: { wishlist: Wishlist }): ReactElement {
  const { t } = useTranslation();
  const { closeAndRun } = useCurrentSheet();
  const wishlist = useRow("wishlists", openedWishlist.id) ?? openedWishlist;
  const { url, status, setSharing, copyLink, sendLink } = useWishlistLink(wishlist);
  const [hasSeenNote, setHasSeenNote] = useDeviceSetting("hasSeenGuestViewNote");
  const isOff = !wishlist.sharingEnabled;

  return (
    <Sheet
      title={t("wishlist.share.title")}
      subtitle={t("wishlist.share.permanent", { title: wishlist.title })}
      onClosed={() => setHasSeenNote(true)}
      footer={
        <Button
          label={t("wishlist.share.send")}
          icon={Share}
          isDisabled={isOff}
          onPress={() => closeAndRun(sendLink)}
        />
      }
    >
      {status === "pendingOn" && <Banner kind="offline" message={t("wishlist.share.notLiveYet")} />}
      {status === "pendingOff" && <Banner kind="offline" message={t("wishlist.share.stillLive")} />}
      <LinkCard
        url={url}
        copyLabel={t("wishlist.share.copy")}
        isDisabled={isOff}
        onCopy={copyLink}
      />
      <RowGroup>
        <SwitchRow
          title={t("wishlist.share.switchLabel")}
          subtitle={t(isOff ? "wishlist.share.switchOffHint" : "wishlist.share.switchOnHint")}
          leading={<Icon icon={Globe} tone="secondary" />}
          value={wishlist.sharingEnabled}
          onChange={setSharing}
        />
        <Row
          title={t("wishlist.preview.action")}
          subtitle={t("wishlist.preview.actionHint")}
          leading={<Icon icon={Eye} tone="secondary" />}
          hasChevron
          onPress={() => closeAndRun(() => router.push(`/wishlists/${wishlist.id}/preview`))}
        />
      </RowGroup>
      {!hasSeenNote && <Banner icon={EyeOff} message={t("wishlist.share.guestViewNote")} />}
    </Sheet>
  );
}
