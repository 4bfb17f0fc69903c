import type { NewRowFields } from "@keepdear/api";
import type { Seeder } from "./Seeder";

const WISHES: Omit<NewRowFields<"wish-items">, "wishlistId" | "currency">[] = [
  {
    title: "Espresso grinder",
    price: 20000,
    priority: 3,
    splittable: true,
    url: "https://kitchen.example/grinder",
  },
  { title: "Wireless headphones", price: 14900, priority: 3, url: "https://audio.example/h2" },
  { title: "Atlas of remote islands", price: 2490, priority: 2, note: "Hardback, please" },
  { title: "Merino jumper", price: 8500, priority: 2, note: "Size M, dark green" },
  { title: "Film, three rolls", price: 3600, priority: 1 },
  { title: "Dahlia tubers", priority: 1, note: "Any colour" },
  { title: "Linen apron", price: 4200, priority: 2, archived: true },
];

export function seedWishlist(seeder: Seeder): void {
  const wishlist = seeder.addRow("wishlists", {
    title: "Birthday list",
    shareToken: "sample-birthday-list-0",
    sharingEnabled: true,
  });
  for (const wish of WISHES) {
    seeder.addRow("wish-items", { ...wish, wishlistId: wishlist.id, currency: "EUR" });
  }
}
