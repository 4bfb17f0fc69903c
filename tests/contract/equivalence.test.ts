import { randomUUID } from "node:crypto";
import { REFERENCES, type ResourceName } from "@keepdear/api";
import fc from "fast-check";
import { createMemoryServer } from "../../dev/server/createMemoryServer";
import type { Account, TestServer } from "../support/client";
import { type RealServer, startRealServer } from "../support/realServer";
import { createCouple } from "./support/couples";
import {
  CREATED,
  type Fields,
  getOutcome,
  pullChanges,
  REQUIRED_FIELDS,
  sendDelete,
  sendPut,
} from "./support/rows";

const RESOURCES = ["people", "preferences", "date-events", "gift-ideas", "goals", "tasks"] as const;
const ROLES = ["owner", "partner"] as const;

const operationArbitrary = fc.record({
  role: fc.constantFrom(...ROLES),
  action: fc.constantFrom("put", "put", "put", "put", "delete"),
  resource: fc.constantFrom(...RESOURCES),
  visibility: fc.constantFrom(undefined, "private", "shared", "shared"),
  assignee: fc.constantFrom(undefined, ...ROLES),
  hasReferences: fc.boolean(),
  isStale: fc.constantFrom(false, false, false, true),
});

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Couple = Record<(typeof ROLES)[number], Account>;
type Replica = { cursor?: string; rows: Record<string, Fields> };

/** Each resource has one ID, so that operations collide. */
type RowIds = Partial<Record<ResourceName, string>>;

function sendOperation(couple: Couple, rowIds: RowIds, operation: Operation, index: number) {
  const { role, action, resource, visibility, assignee, hasReferences, isStale } = operation;
  const id = String(rowIds[resource]);
  const updatedAt = new Date(Date.parse(CREATED) + (isStale ? -index : index)).toISOString();
  if (action === "delete") return sendDelete(couple[role], resource, id, updatedAt);

  const references = REFERENCES.filter(
    (reference) => reference.resource === resource && (hasReferences || resource === "preferences"),
  );
  return sendPut(
    couple[role],
    resource,
    { ...REQUIRED_FIELDS[resource], id },
    {
      ...Object.fromEntries(references.map(({ field, target }) => [field, rowIds[target]])),
      assigneeId: assignee && couple[assignee].user.id,
      visibility,
      updatedAt,
    },
  );
}

async function updateReplica(account: Account, replica: Replica): Promise<void> {
  const { changes, cursor, reset } = await pullChanges(account, replica.cursor);
  if (reset) replica.rows = {};
  for (const { id, row } of changes) {
    if (row) replica.rows[id] = row;
    else delete replica.rows[id];
  }
  replica.cursor = cursor;
}

/** Returns each operation's outcome, with both partners' incrementally pulled rows after it. */
async function runOperations(server: TestServer, rowIds: RowIds, operations: Operation[]) {
  const couple = await createCouple(server);
  const replicas: Record<keyof Couple, Replica> = { owner: { rows: {} }, partner: { rows: {} } };
  const steps = [];
  for (const [index, operation] of operations.entries()) {
    const outcome = await getOutcome(sendOperation(couple, rowIds, operation, index));
    await Promise.all(ROLES.map((role) => updateReplica(couple[role], replicas[role])));
    const text = JSON.stringify({ outcome, rows: ROLES.map((role) => replicas[role].rows) });
    steps.push(
      JSON.parse(
        ROLES.reduce((result, role) => result.replaceAll(couple[role].user.id, role), text),
      ),
    );
  }
  return steps;
}

let realServer: RealServer;
beforeAll(async () => {
  realServer = await startRealServer();
});
afterAll(() => realServer.dispose());

test("both servers give a couple the same outcomes and replicas for any sequence of writes", async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { maxLength: 40, size: "max" }),
    async (operations) => {
      const rowIds = Object.fromEntries(RESOURCES.map((resource) => [resource, randomUUID()]));

      expect(await runOperations(createMemoryServer(), rowIds, operations)).toEqual(
        await runOperations(realServer, rowIds, operations),
      );
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 12 });
});
