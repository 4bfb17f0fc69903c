import { networkTransport, type Transport } from "@keepdear/api";
import { TestDevice } from "@keepdear/dev/testing/TestDevice";
import type { QueuedWrite } from "@keepdear/mobile/src/sync/WriteQueue";
import type { Account, TestServer } from "../../support/client";

const devices: TestDevice[] = [];

afterEach(() => Promise.all(devices.splice(0).map((device) => device.sessions.dispose())));

/** Signs a phone in to `server` and waits for its first pull. It is shut down after the test. */
export async function createDevice(
  server: TestServer,
  { session }: Account,
  transport: Transport = networkTransport,
): Promise<TestDevice> {
  const config = { apiUrl: server.url, linkBaseUrl: server.url };
  const device = new TestDevice({ transport, config });
  devices.push(device);
  await device.signIn(session);
  return device;
}

export function listUnsentWrites({ account }: TestDevice): readonly QueuedWrite[] {
  return account.replica.store.getState().unsentWrites;
}
