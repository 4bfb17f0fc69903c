import type { Row } from "@keepdear/api";
import type { Pledge, Reservation, ServerState } from "../state";

export function findActiveReservation(state: ServerState, itemId: string): Reservation | undefined {
  return state.reservations.find(
    (reservation) => reservation.itemId === itemId && reservation.status !== "cancelled",
  );
}

export function listActivePledges(reservation: Reservation): Pledge[] {
  return reservation.pledges.filter((pledge) => !pledge.isCancelled);
}

/** The largest pledge that fits: 0 for a complete split, null where no split applies. */
export function getRemainingAmount(
  item: Row<"wish-items">,
  reservation?: Reservation,
): number | null {
  if (!item.splittable || item.price === null) return null;
  if (!reservation) return item.price || null;
  if (reservation.mode === "solo" || reservation.currency !== item.currency) return null;
  const pledgedAmount = listActivePledges(reservation).reduce(
    (sum, { amount }) => sum + (amount ?? 0),
    0,
  );
  return Math.max(0, item.price - pledgedAmount);
}

/** Brings the status of the item's reservation into line with the item and the pledges. */
export function updateReservationStatus(state: ServerState, itemId: string): void {
  const reservation = findActiveReservation(state, itemId);
  if (!reservation) return;
  const item = state.findRow("wish-items", itemId);
  const remainingAmount = item ? getRemainingAmount(item, reservation) : null;
  if (remainingAmount !== null) reservation.status = remainingAmount > 0 ? "open" : "complete";
  if (
    listActivePledges(reservation).length === 0 ||
    (item?.archived && reservation.status === "open")
  ) {
    reservation.status = "cancelled";
  }
}
