import type { Row } from "@keepdear/api";
import { listRowsBy } from "../../sync/selectors";
import type { Table } from "../../sync/tables";

export type Wish = Row<"wish-items">;
export type Wishlist = Row<"wishlists">;

export const DEFAULT_PRIORITY = 2;

export function getPriorityName(priority: number): "low" | "medium" | "high" {
  if (priority === DEFAULT_PRIORITY) return "medium";
  return priority < DEFAULT_PRIORITY ? "low" : "high";
}

/** The wishes that guests see, most wished first. Equal priorities keep their order. */
export function listOpenWishes(wishes: readonly Wish[]): Wish[] {
  return wishes
    .filter((wish) => !wish.archived)
    .sort((first, second) => second.priority - first.priority);
}

/** The archived wishes, most recently received first. */
export function listReceivedWishes(wishes: readonly Wish[]): Wish[] {
  return wishes
    .filter((wish) => wish.archived)
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

/** Whether at least a third of `wishes` have a photo. With fewer, a grid is mostly placeholders. */
export function hasEnoughPhotos(wishes: readonly Wish[], photos: Table<"photos">): boolean {
  const photoCount = wishes.filter(
    ({ id }) => listRowsBy(photos, "wishItemId", id).length > 0,
  ).length;
  return photoCount > 0 && photoCount * 3 >= wishes.length;
}

export function canBeSplit(wish: Wish): boolean {
  return wish.splittable && wish.price !== null && wish.price > 0;
}
