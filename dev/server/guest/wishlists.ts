import type { Row, Schemas } from "@keepdear/api";
import { throwError, throwNotFound } from "../errors";
import { requireSession } from "../sessions";
import type { Reservation, ServerState } from "../state";
import { findActiveReservation, getRemainingAmount } from "./splits";

type Viewer = { state: ServerState; accessToken?: string };

export function requireSharedWishlist(viewer: Viewer, token: string): Row<"wishlists"> {
  const wishlist =
    viewer.state
      .listRows("wishlists")
      .find((list) => list.shareToken === token && list.sharingEnabled) ?? throwNotFound();
  rejectOwner(viewer, wishlist.ownerId);
  return wishlist;
}

export function rejectOwner({ state, accessToken }: Viewer, ownerId: string): void {
  if (accessToken && requireSession(state, accessToken).userId === ownerId) {
    throwError(403, "own_wishlist");
  }
}

export function describeWishlist(
  state: ServerState,
  wishlist: Row<"wishlists">,
): Schemas["GuestWishlist"] {
  const items = state
    .listRows("wish-items")
    .filter((item) => item.wishlistId === wishlist.id && !item.archived)
    .sort(
      (first, second) =>
        second.priority - first.priority || first.createdAt.localeCompare(second.createdAt),
    )
    .map((item) => {
      const reservation = findActiveReservation(state, item.id);
      const remainingAmount = getRemainingAmount(item, reservation);
      return {
        ...describeItem(item),
        photoPath: findPhotoPath(state, wishlist.shareToken, item.id),
        priority: item.priority,
        status: getItemStatus(reservation, remainingAmount),
        remainingAmount,
        canReserve: !reservation,
        canPledge: Boolean(remainingAmount),
      };
    });
  return { title: wishlist.title, ownerName: state.getDisplayName(wishlist.ownerId), items };
}

export function describeItem({
  id,
  title,
  note,
  url,
  price,
  currency,
}: Row<"wish-items">): Omit<Schemas["ReservedItem"], "state" | "photoPath"> {
  return { id, title, note, url, price, currency };
}

export function findPhotoPath(
  state: ServerState,
  shareToken: string,
  itemId: string,
): string | null {
  const photo = state
    .listRows("photos")
    .filter(({ wishItemId, uploaded }) => wishItemId === itemId && uploaded)
    .at(-1);
  return photo ? `/w/${shareToken}/photos/${photo.id}` : null;
}

function getItemStatus(
  reservation: Reservation | undefined,
  remainingAmount: number | null,
): Schemas["GuestItemStatus"] {
  if (!reservation) return "available";
  return remainingAmount ? "split_open" : "taken";
}
