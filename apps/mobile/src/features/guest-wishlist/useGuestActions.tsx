import { useConfirm, useSheet } from "@keepdear/design-system";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useShowError } from "../../components/useShowError";
import { type ClaimContext, PledgeSheet, ReserveSheet } from "./claimSheets";
import type { GuestItem, Reservation } from "./GuestClient";

export type GuestActions = {
  reserveItem(item: GuestItem): void;
  pledgeAmount(item: GuestItem): void;
  cancelReservation(reservation: Reservation): Promise<void>;
  /** The cancel token of the cancellation that is in flight. */
  pendingCancelToken: string | null;
};

export function useGuestActions(context: ClaimContext): GuestActions {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const confirm = useConfirm();
  const showError = useShowError();
  const cancellation = useMutation({
    async mutationFn(reservation: Reservation) {
      await context.client.cancelReservation(reservation);
      await context.reloadList();
    },
    onError: showError,
  });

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
      cancellation.mutate(reservation);
    },
    pendingCancelToken: cancellation.isPending ? cancellation.variables.cancelToken : null,
  };
}
