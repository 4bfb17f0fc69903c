import { useTranslation } from "react-i18next";
import { useCopyText } from "../../components/useCopyText";
import { useServices } from "../../services/ServicesContext";
import { useIsSyncBlocked, useReplica, useWriter } from "../../sync/hooks";
import type { Wishlist } from "./wishes";

type WishlistLink = {
  url: string;
  /** A pending status means that the server cannot be told of the switch yet. */
  status: "on" | "off" | "pendingOn" | "pendingOff";
  setSharing(isEnabled: boolean): void;
  copyLink(): Promise<void>;
  sendLink(): Promise<void>;
};

export function useWishlistLink(wishlist: Wishlist): WishlistLink {
  const { t } = useTranslation();
  const { config, sharing } = useServices();
  const writer = useWriter();
  const copyText = useCopyText();
  const isSyncBlocked = useIsSyncBlocked();
  const { id, title, shareToken, sharingEnabled, createdAt } = wishlist;
  // A new list's first write also carries the switch, but turns no live link off.
  const isSwitchUnsent = useReplica(({ unsentWrites }) =>
    unsentWrites.some(
      ({ row, omittedFields }) =>
        row.id === id && row.updatedAt !== createdAt && !omittedFields.includes("sharingEnabled"),
    ),
  );

  const url = `${config.linkBaseUrl}/w/${shareToken}`;
  const isPending = isSwitchUnsent && isSyncBlocked;
  const settledStatus = sharingEnabled ? "on" : "off";
  const pendingStatus = sharingEnabled ? "pendingOn" : "pendingOff";
  return {
    url,
    status: isPending ? pendingStatus : settledStatus,
    setSharing: (isEnabled) => writer.updateRow("wishlists", id, { sharingEnabled: isEnabled }),
    copyLink: () => copyText(url, t("wishlist.share.copied")),
    sendLink: () => sharing.shareLink({ url, message: t("wishlist.share.message", { title }) }),
  };
}
