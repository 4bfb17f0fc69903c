import type { Schemas } from "@keepdear/api";
import type { GuestItem, GuestList, Reservation } from "./GuestClient";

export type GuestEntry = {
  details: Omit<Schemas["ReservedItem"], "state">;
  /** Null for a reserved gift that is no longer on the list. */
  item: GuestItem | null;
  reservations: Reservation[];
};

/** This phone's reservations first, and then the other items in the server's order. */
export function buildGuestEntries({ wishlist, reservations }: GuestList): GuestEntry[] {
  const entriesById = new Map<string, GuestEntry>(
    wishlist?.items.map((item) => [item.id, { details: item, item, reservations: [] }]),
  );
  for (const reservation of reservations) {
    const details = reservation.item;
    const entry = entriesById.get(details.id) ?? { details, item: null, reservations: [] };
    entry.reservations.push(reservation);
    entriesById.set(details.id, entry);
  }
  const entries = [...entriesById.values()];
  return [
    ...entries.filter((entry) => entry.reservations.length > 0),
    ...entries.filter((entry) => entry.reservations.length === 0),
  ];
}
