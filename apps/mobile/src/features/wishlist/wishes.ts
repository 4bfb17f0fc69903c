import type { Row } from "@keepdear/api";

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

export function canBeSplit(wish: Wish): boolean {
  return wish.splittable && wish.price !== null && wish.price > 0;
}
