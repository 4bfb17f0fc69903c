import { removeSession } from "@keepdear/mobile/src/session/storedSession";
import { seedWishlist } from "../sample/seedWishlist";
import type { Seed } from "../seedContext";

export const scenarios: Record<string, Seed> = {
  "wishlist-private"({ seeder }) {
    const list = seeder.addRow("wishlists", { title: "New home", shareToken: "n".repeat(22) });
    const wish = { title: "Linen tablecloth", price: 6500, currency: "GBP", priority: 2 };
    seeder.addRow("wish-items", { ...wish, wishlistId: list.id });
  },

  "wishlist-long"({ seeder }) {
    const list = seeder.addRow("wishlists", {
      title: "Everything for the new flat in Thessaloniki, and the balcony",
      shareToken: "l".repeat(22),
      sharingEnabled: true,
    });
    seeder.addRow("wish-items", {
      wishlistId: list.id,
      title: "Enamelled cast-iron casserole with a self-basting lid, 28 cm, in deep teal",
      note: "The round one, not the oval. If teal is sold out then cream or dark green is just as nice.",
      url: "https://www.a-very-long-kitchenware-shop-name.example/casserole",
      price: 1234567890,
      currency: "IDR",
      priority: 3,
    });
    seedWishlist(seeder);
  },

  "wishlist-without-photos": ({ seeder }) => seedWishlist(seeder),

  "sign-in-expired"({ server, services, session }) {
    services.appleAuthentication.setAvailable(true);
    server.revokeSessions(session.user.id);
  },
  async "sign-in-apple"({ services }) {
    services.appleAuthentication.setAvailable(true);
    await removeSession(services.secureStorage);
  },
};
