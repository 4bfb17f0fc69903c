import type { Schemas } from "@keepdear/api";
import type { SeedContext } from "../seedContext";
import { Seeder } from "./Seeder";

function createPartner(server: SeedContext["server"]): Schemas["Session"]["user"] {
  return server.createSession("jo@keepdear.example", "Jo").user;
}

/** Returns the code of an open invite from Jo. */
export function createPartnerInvite({ server }: SeedContext): string {
  return server.createInvite(createPartner(server).id);
}

/** Links the test login with Jo, and returns a seeder of Jo's rows. A null `plan` buys none. */
export function linkPartner(
  { server, services, session }: SeedContext,
  plan: Schemas["Plan"] | null = "monthly",
): Seeder {
  const partner = createPartner(server);
  server.linkCouple(session.user.id, partner.id, plan ?? undefined);
  return new Seeder(server, services.clock, partner.id);
}
