import { createMemoryServer } from "../../../dev/server/createMemoryServer";
import type { TestServer } from "../../support/client";
import { type RealServer, startRealServer } from "../../support/realServer";

/**
 * Declares the same tests for the in-memory and the real server. The tests of one call share a
 * server, whose fields are set before the first test, so each test creates its own accounts.
 */
export function describeContract(name: string, declareTests: (server: TestServer) => void): void {
  describe(`${name}: in-memory server`, () => declareTests(createMemoryServer()));

  describe(`${name}: real server`, () => {
    const server = {} as RealServer;
    beforeAll(async () => {
      Object.assign(server, await startRealServer());
    });
    afterAll(() => server.dispose());
    declareTests(server);
  });
}
