import type { TestDevice } from "@keepdear/dev/testing/TestDevice";
import { createCouple } from "../contract/support/couples";
import { createRow, sendPut } from "../contract/support/rows";
import { openAuthenticatedSocket } from "../contract/support/socket";
import { signIn } from "../support/client";
import { type RealServer, startRealServer } from "../support/realServer";
import { startTemporaryCluster, type TemporaryCluster } from "./support/cluster";
import { createDevice, listUnsentWrites } from "./support/devices";
import { waitUntil } from "./support/polling";

const WRITES_PER_DEVICE = 40;

let cluster: TemporaryCluster;
let server: RealServer;

beforeAll(async () => {
  cluster = await startTemporaryCluster();
  server = await startRealServer({ environment: { DATABASE_URL: cluster.url } });
});

afterAll(async () => {
  await server?.dispose();
  await cluster.dispose();
});

async function killAndRestartServer(): Promise<void> {
  await server.stop("SIGKILL");
  await server.restart();
}

async function createPartnerDevices(): Promise<TestDevice[]> {
  const { owner, partner } = await createCouple(server);
  return [await createDevice(server, owner), await createDevice(server, partner)];
}

function createSharedGoal({ account }: TestDevice): string {
  return account.writer.createRow("goals", { title: "Lisbon", visibility: "shared" }).id;
}

/** Resolves on the acknowledgement itself, while the device is about to send its next write. */
function waitForUnsentWriteCount(device: TestDevice, count: number): Promise<void> {
  return new Promise((resolve) => {
    device.account.replica.store.subscribe(() => {
      if (listUnsentWrites(device).length === count) resolve();
    });
  });
}

function listGoalIds(device: TestDevice): Set<string> {
  return new Set(device.listRows("goals").map(({ id }) => id));
}

describe.each([
  ["the server is killed", killAndRestartServer],
  ["PostgreSQL restarts", () => cluster.restart("fast")],
  ["PostgreSQL crashes", () => cluster.restart("immediate")],
])("when %s", (_name, injectFault) => {
  // A device never resends an acknowledged write, so a lost one would not reach the partner.
  test("during writes, every write reaches both partners", async () => {
    const devices = await createPartnerDevices();
    const ids = devices.flatMap((device) =>
      Array.from({ length: WRITES_PER_DEVICE }, () => createSharedGoal(device)),
    );

    await waitForUnsentWriteCount(devices[0], WRITES_PER_DEVICE - 10);
    await injectFault();

    await waitUntil(() => expect(devices.map(listGoalIds)).toEqual([new Set(ids), new Set(ids)]));
  });

  test("an idle device still receives the partner's next write", async () => {
    const [writingDevice, idleDevice] = await createPartnerDevices();

    await injectFault();
    const id = createSharedGoal(writingDevice);

    await waitUntil(() => expect(listGoalIds(idleDevice)).toEqual(new Set([id])));
  });
});

test("an open socket receives notifications again after PostgreSQL restarts", async () => {
  const owner = await signIn(server);
  const wishlist = await createRow(owner, "wishlists", { sharingEnabled: true });
  const socket = await openAuthenticatedSocket(server, { shareToken: String(wishlist.shareToken) });
  socket.events.length = 0;

  await cluster.restart("fast");
  // The server reports a change when it listens again, since it may have missed one.
  await socket.waitForEvent("wishlist:changed");
  await waitUntil(async () => {
    expect((await sendPut(owner, "wishlists", wishlist, { title: "Christmas" })).status).toBe(200);
  });

  expect(await socket.waitForEvent("wishlist:changed")).toMatchObject({ type: "wishlist:changed" });
});
