import { useConfirm, useSheet, useShowToast } from "@keepdear/design-system";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import { type ClaimContext, PledgeSheet, ReserveSheet } from "./claimSheets";
import type { GuestItem, Reservation } from "./GuestClient";

export type GuestActions = {
  reserveItem(item: GuestItem): void;
  pledgeAmount(item: GuestItem): void;
  cancelReservation(reservation: Reservation): Promise<void>;
};

export function useGuestActions(context: ClaimContext): GuestActions {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const confirm = useConfirm();
  const showToast = useShowToast();

  function confirmCancellation({ mode, item }: Reservation): Promise<boolean> {
    return confirm({
      title: t(`guestWishlist.cancel.${mode}.title`, { title: item.title }),
      message: t(`guestWishlist.cancel.${mode}.message`),
      confirmLabel: t("guestWishlist.cancel.confirm"),
      isDestructive: true,
    });
  }

  return {
    reserveItem: (item) => openSheet(() => <ReserveSheet item={item} {...context} />),
    pledgeAmount: (item) => openSheet(() => <PledgeSheet item={item} {...context} />),
    async cancelReservation(reservation) {
      if (reservation.status !== "cancelled" && !(await confirmCancellation(reservation))) return;
      try {
        await context.client.cancelReservation(reservation);
        await context.reloadList();
      } catch (error) {
        showToast({ message: getErrorMessage(error), tone: "danger" });
      }
    },
  };
}
