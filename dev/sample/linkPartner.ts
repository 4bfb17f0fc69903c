import type { Schemas } from "@keepdear/api";
import type { SeedContext } from "../seedContext";
import { Seeder } from "./Seeder";

/** Links the test login with Jo, and returns a seeder of Jo's rows. A null `plan` buys none. */
export function linkPartner(
  { server, services, session }: SeedContext,
  plan: Schemas["Plan"] | null = "monthly",
): Seeder {
  const partner = server.createSession("jo@keepdear.example", "Jo").user;
  server.linkCouple(session.user.id, partner.id, plan ?? undefined);
  return new Seeder(server, services.clock, partner.id);
}
