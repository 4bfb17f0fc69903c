import type { Row } from "@keepdear/api";
import { createCouple } from "../../contract/support/couples";
import { pullChanges } from "../../contract/support/rows";
import { type Account, signIn } from "../../support/client";
import { type RealServer, startRealServer } from "../../support/realServer";
import { createDevice, listUnsentWrites } from "../support/devices";
import { waitUntil } from "../support/polling";
import { FaultyNetwork } from "./FaultyNetwork";
import { History } from "./History";
import { SimulatedUser } from "./SimulatedUser";
import { generateSteps, RESOURCES } from "./steps";

const STEP_COUNT = 300;
const SEED_COUNT = Number(process.env.FAULT_SEED_COUNT ?? 4);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => index + 1);

let server: RealServer;

beforeAll(async () => {
  server = await startRealServer();
});

afterAll(() => server.dispose());

async function createUser(account: Account, partner: Account): Promise<SimulatedUser> {
  const network = new FaultyNetwork(account.user.id);
  return new SimulatedUser(await createDevice(server, account, network), network, partner.user.id);
}

function indexById(rows: readonly Row[]): Record<string, Row> {
  return Object.fromEntries(rows.map((row) => [row.id, row]));
}

async function pullRows(account: Account): Promise<Row[]> {
  return (await pullChanges(account)).changes.map(({ row }) => row);
}

async function expectConvergence(users: SimulatedUser[], accounts: Account[]): Promise<void> {
  for (const { device, network } of users) {
    expect([listUnsentWrites(device), network.pendingRequestCount]).toEqual([[], 0]);
  }
  for (const [index, { device }] of users.entries()) {
    const rows = RESOURCES.flatMap((resource) => device.listRows(resource));
    expect(indexById(rows)).toEqual(indexById(await pullRows(accounts[index])));
  }
}

test.each(SEEDS)("replicas converge without a lost write or a leak, seed %i", async (seed) => {
  const { owner, partner } = await createCouple(server);
  const accounts = [owner, await signIn(server, { email: owner.user.email }), partner];
  const users = await Promise.all(
    accounts.map((account) => createUser(account, account === partner ? owner : partner)),
  );

  for (const [index, step] of generateSteps(seed, STEP_COUNT).entries()) {
    await users[step.deviceIndex].performStep(step, `Step ${index}`);
  }
  for (const user of users) user.restoreNetwork();
  await waitUntil(() => expectConvergence(users, accounts));
  // Offline, a restarted device can show only what it has stored.
  for (const { device } of users) {
    device.services.network.setOnline(false);
    await device.restart();
  }
  await waitUntil(() => expectConvergence(users, accounts));

  const history = new History(users);
  const finalRows = [...(await pullRows(owner)), ...(await pullRows(partner))];
  expect(history.exchanges.filter(({ status }) => status >= 500)).toEqual([]);
  expect(history.listUnsentTitles()).toEqual([]);
  expect(history.listLostWrites(finalRows)).toEqual([]);
  expect(history.listPartnerReads()).not.toEqual([]);
  expect(history.listLeaks()).toEqual([]);
});
