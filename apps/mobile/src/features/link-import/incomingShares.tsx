import { useSheet, useShowToast } from "@keepdear/design-system";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { findLink } from "../../lib/links";
import { useDeviceSetting } from "../../lib/useDeviceSetting";
import { useServices } from "../../services/ServicesContext";
import type { IncomingShare } from "../../services/shareIntent";
import { SaveLinkSheet } from "./SaveLinkSheet";

/** Stores each share from another app, so that it outlasts sign-in and a restart during it. */
export function useShareCapture(): void {
  const { shareIntent } = useServices();
  const [, setPendingShare] = useDeviceSetting("pendingShare");
  const storeShare = useEffectEvent(setPendingShare);
  useEffect(() => shareIntent.subscribe((share) => storeShare(share)), [shareIntent]);
}

/** Offers to save the stored share, once a user is signed in. */
export function usePendingShare(): void {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const showToast = useShowToast();
  const [pendingShare, setPendingShare] = useDeviceSetting("pendingShare");

  const openShare = useEffectEvent(({ text, title }: IncomingShare) => {
    setPendingShare(undefined);
    const foundLink = findLink(text);
    if (!foundLink) return showToast({ message: t("linkImport.share.noLink") });
    const link = { url: foundLink.url, remainingText: foundLink.remainingText || (title ?? "") };
    openSheet(() => <SaveLinkSheet link={link} />);
  });
  useEffect(() => {
    if (pendingShare) openShare(pendingShare);
  }, [pendingShare]);
}
