import type { Session } from "@keepdear/mobile/src/session/storedSession";
import { Seeder } from "./sample/Seeder";
import type { MemoryServer } from "./server/createMemoryServer";
import type { BrowserServices } from "./services/createBrowserServices";

const TEST_LOGIN = { email: "sam@keepdear.example", displayName: "Sam" };

export type SeedContext<DeviceServices = BrowserServices> = {
  server: MemoryServer;
  services: DeviceServices;
  /** The test login's session. */
  session: Session;
  /** Stores rows that the test login owns. */
  seeder: Seeder;
};

/** Prepares the in-memory server and the fake device before the app starts. */
export type Seed = (context: SeedContext) => unknown;

export function createSeedContext<DeviceServices extends BrowserServices>(
  server: MemoryServer,
  services: DeviceServices,
): SeedContext<DeviceServices> {
  const session = server.createSession(TEST_LOGIN.email, TEST_LOGIN.displayName);
  return { server, services, session, seeder: new Seeder(server, services.clock, session.user.id) };
}
