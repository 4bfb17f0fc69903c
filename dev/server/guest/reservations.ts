import type { Row, Schemas } from "@keepdear/api";
import { throwError, throwNotFound } from "../errors";
import type { Pledge, Reservation, ServerState } from "../state";
import {
  findActiveReservation,
  getRemainingAmount,
  listActivePledges,
  updateReservationStatus,
} from "./splits";
import { describeItem, findPhotoPath } from "./wishlists";

/** Without an `amount`, it reserves the whole item. */
export type PledgeRequest = {
  guestName: string;
  amount?: number;
  note?: string | null;
  idempotencyKey?: string | null;
};

type PledgeEntry = { reservation: Reservation; pledge: Pledge };

/** Stores a solo reservation or a pledge, and returns its cancel token. */
export function addPledge(
  state: ServerState,
  item: Row<"wish-items">,
  request: PledgeRequest,
): string {
  const { guestName, amount = null, note, idempotencyKey } = request;
  const original = listPledgeEntries(state).find(
    ({ pledge }) =>
      idempotencyKey && pledge.idempotencyKey === idempotencyKey && pledge.item.id === item.id,
  );
  if (original) return original.pledge.cancelToken;

  const activeReservation = findActiveReservation(state, item.id);
  const remainingAmount = getRemainingAmount(item, activeReservation);
  if (activeReservation && (amount === null || remainingAmount === null)) {
    throwError(409, "already_reserved");
  }
  if (amount !== null && amount > (remainingAmount ?? throwError(409, "not_splittable"))) {
    throwError(409, "pledge_exceeds_remaining", "amount");
  }

  const reservation = activeReservation ?? {
    itemId: item.id,
    mode: amount === null ? "solo" : "split",
    status: "complete",
    currency: item.currency,
    pledges: [],
  };
  if (!activeReservation) state.reservations.push(reservation);
  const cancelToken = state.createToken();
  reservation.pledges.push({
    cancelToken,
    guestName: guestName.trim(),
    amount,
    note: note?.trim() ?? "",
    idempotencyKey,
    item,
    isCancelled: false,
  });
  publishGuestWrite(state, item);
  return cancelToken;
}

export function cancelPledge(state: ServerState, pledge: Pledge): void {
  pledge.isCancelled = true;
  publishGuestWrite(state, pledge.item);
}

export function requirePledge(state: ServerState, cancelToken: string): PledgeEntry {
  return (
    listPledgeEntries(state).find(
      ({ pledge }) => pledge.cancelToken === cancelToken && state.users.has(pledge.item.ownerId),
    ) ?? throwNotFound()
  );
}

export function describePledge(
  state: ServerState,
  entry: PledgeEntry,
): Schemas["GuestReservation"] {
  const { reservation, pledge } = entry;
  const status = pledge.isCancelled ? "cancelled" : reservation.status;
  const isActiveSplit = reservation.mode === "split" && status !== "cancelled";
  const wishlist = state.findRow("wishlists", pledge.item.wishlistId);
  const shareToken = wishlist?.sharingEnabled ? wishlist.shareToken : null;
  const item = state.findRow("wish-items", reservation.itemId);
  const isVisible = item && shareToken && !item.archived;
  return {
    mode: reservation.mode,
    status,
    ownerName: state.getDisplayName(pledge.item.ownerId),
    shareToken,
    item: {
      ...describeItem(isVisible ? item : pledge.item),
      photoPath: isVisible ? findPhotoPath(state, shareToken, item.id) : null,
      state: getItemState(entry, item),
    },
    amount: pledge.amount,
    currency: reservation.currency,
    remainingAmount: item && isActiveSplit ? getRemainingAmount(item, reservation) : null,
    pledgers: (isActiveSplit ? listActivePledges(reservation) : []).map((other) => ({
      guestName: other.guestName,
      amount: other.amount ?? 0,
      note: other.note,
      isYou: other === pledge,
    })),
  };
}

function getItemState(
  { reservation, pledge }: PledgeEntry,
  item: Row<"wish-items"> | undefined,
): Schemas["ReservedItemState"] {
  if (!item) return "deleted";
  if (item.archived || (reservation.status === "cancelled" && !pledge.isCancelled)) {
    return "archived";
  }
  const isUnchanged =
    JSON.stringify(describeItem(item)) === JSON.stringify(describeItem(pledge.item));
  return isUnchanged ? "unchanged" : "changed";
}

function listPledgeEntries(state: ServerState): PledgeEntry[] {
  return state.reservations.flatMap((reservation) =>
    reservation.pledges.map((pledge) => ({ reservation, pledge })),
  );
}

function publishGuestWrite(state: ServerState, item: Row<"wish-items">): void {
  updateReservationStatus(state, item.id);
  state.notifyGuests(item.wishlistId);
}
