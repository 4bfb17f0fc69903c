import { saveOwnedLists } from "@keepdear/mobile/src/features/guest-wishlist/deviceRecords";
import { removeSession } from "@keepdear/mobile/src/session/storedSession";
import { createPartnerInvite, linkPartner } from "../sample/linkPartner";
import { Seeder } from "../sample/Seeder";
import { seedChat, seedProfile, seedSharedRows } from "../sample/seedCouple";
import { seedWishlist } from "../sample/seedWishlist";
import type { Seed, SeedContext } from "../seedContext";

const LONG_NAME = "Maximiliana Featherstonehaugh-Cholmondeley";

function seedLinkedCouple(context: SeedContext, partner: Seeder, partnerName: string): void {
  const { server, seeder } = context;
  seedProfile(seeder, "Sam", "1991-06-03");
  seedProfile(partner, partnerName, "1992-03-14");
  seedSharedRows(seeder, partner);
  seedChat(context, partner.userId);
  seedWishlist(partner);
  const [grinder, , atlas] = server.listRows("wish-items");
  if (grinder) {
    server.seedPledge(grinder.id, { guestName: "Nina", amount: 12000, note: "I can order it" });
  }
  if (atlas) server.seedPledge(atlas.id, { guestName: "Tomas" });
}

export const scenarios: Record<string, Seed> = {
  couple: (context) => seedLinkedCouple(context, linkPartner(context), "Jo"),
  "couple-empty": (context) => linkPartner(context),
  "couple-unpaid": (context) => linkPartner(context, null),
  "couple-empty-list": (context) =>
    linkPartner(context).addRow("wishlists", {
      title: "Birthday list",
      shareToken: "sample-birthday-list-0",
      sharingEnabled: true,
    }),
  "couple-no-store": (context) => {
    linkPartner(context, null);
    context.server.setPurchasesAvailable(false);
  },
  "couple-long-names": (context) => {
    const { server, services, session } = context;
    const partner = server.createSession("max@keepdear.example", LONG_NAME).user;
    server.linkCouple(partner.id, session.user.id, "yearly");
    seedLinkedCouple(context, new Seeder(server, services.clock, partner.id), LONG_NAME);
  },
  /** Jo's invite code is on the clipboard. */
  "couple-invited": async (context) => {
    await context.services.clipboard.setText(createPartnerInvite(context));
  },
  "couple-signed-out-owner": async ({ services }) => {
    await saveOwnedLists(services.storage, ["sample-birthday-list-0"]);
    await removeSession(services.secureStorage);
  },
};
