import { REFERENCES } from "@keepdear/api";
import { type Account, signIn } from "../support/client";
import { describeContract } from "./support/describeContract";
import {
  CREATED,
  createRow,
  EARLIER,
  findPulledRow,
  getOutcome,
  LATER,
  pullChanges,
  REQUIRED_FIELDS,
  sendDelete,
  sendPut,
} from "./support/rows";

describeContract("sync", (server) => {
  let owner: Account;
  beforeEach(async () => {
    owner = await signIn(server);
  });

  describe("last write wins", () => {
    test.each([
      ["a newer", LATER, "Porto"],
      ["an equally old", CREATED, "Porto"],
      ["an older", EARLIER, "Lisbon"],
    ])("%s write returns the winning row", async (_description, updatedAt, title) => {
      const goal = await createRow(owner, "goals", { title: "Lisbon" });

      expect(await sendPut(owner, "goals", goal, { title: "Porto", updatedAt })).toMatchObject({
        status: 200,
        data: { title, createdAt: CREATED },
      });
    });

    test("a future timestamp is clamped to the server's clock", async () => {
      const { updatedAt } = await createRow(owner, "goals", {
        updatedAt: "2999-01-01T00:00:00.000Z",
      });

      expect(Number(updatedAt.slice(0, 4))).toBeLessThan(2999);
    });

    test("an older deletion leaves the row", async () => {
      const goal = await createRow(owner, "goals");

      await sendDelete(owner, "goals", goal.id, EARLIER);

      expect(await findPulledRow(owner, goal.id)).toEqual(goal);
    });

    test.each([
      ["older", EARLIER, "410 row_deleted"],
      ["newer", LATER, "200"],
    ])("a write %s than the deletion, at %s, gets %s", async (_description, updatedAt, outcome) => {
      const goal = await createRow(owner, "goals");
      await sendDelete(owner, "goals", goal.id, CREATED);

      expect(await getOutcome(sendPut(owner, "goals", goal, { updatedAt }))).toBe(outcome);
    });

    test("an omitted sharingEnabled keeps its value", async () => {
      const list = await createRow(owner, "wishlists", { sharingEnabled: true });

      expect((await sendPut(owner, "wishlists", list)).data.sharingEnabled).toBe(true);
    });

    test("a stale write still turns sharing off", async () => {
      const list = await createRow(owner, "wishlists", { sharingEnabled: true });

      const { data } = await sendPut(owner, "wishlists", list, {
        title: "Stale",
        sharingEnabled: false,
        updatedAt: EARLIER,
      });

      expect(data).toEqual({ ...list, sharingEnabled: false });
    });
  });

  describe("pull", () => {
    test("a cursor returns only the rows changed after it", async () => {
      await createRow(owner, "goals");
      const { cursor } = await pullChanges(owner);
      const row = await createRow(owner, "people");

      expect(await pullChanges(owner, cursor)).toEqual({
        changes: [{ resource: "people", id: row.id, row }],
        cursor: expect.any(String),
        hasMore: false,
        reset: false,
      });
    });

    test("an unknown cursor restarts from the full snapshot", async () => {
      const row = await createRow(owner, "goals");

      expect(await pullChanges(owner, "unknown")).toMatchObject({
        reset: true,
        changes: [{ row }],
      });
    });
  });

  describe("references", () => {
    test.each(REFERENCES)(
      "deleting a row of $target applies $onDelete to $resource",
      async ({ resource, field, target, onDelete }) => {
        const parent = await createRow(owner, target);
        const { id } = await createRow(owner, resource, {
          albumId: null,
          ...(target === "stages" && { goalId: parent.goalId }),
          [field]: parent.id,
        });
        const { cursor } = await pullChanges(owner);

        await sendDelete(owner, target, parent.id);

        const row = onDelete === "clear" ? expect.objectContaining({ [field]: null }) : null;
        expect((await pullChanges(owner, cursor)).changes).toContainEqual({ resource, id, row });
      },
    );

    test("a write under a deleted parent is refused", async () => {
      const stage = await createRow(owner, "stages");
      await sendDelete(owner, "goals", String(stage.goalId));

      expect(await getOutcome(sendPut(owner, "stages", { ...stage, id: undefined }))).toBe(
        "410 row_deleted",
      );
    });

    test("an optional reference to a deleted row is stored as null", async () => {
      const event = await createRow(owner, "date-events");
      await sendDelete(owner, "date-events", event.id);

      expect(await createRow(owner, "albums", { dateEventId: event.id })).toMatchObject({
        dateEventId: null,
      });
    });

    test("a write cannot reference another account's row", async () => {
      const person = await createRow(await signIn(server), "people");

      const request = sendPut(owner, "gift-ideas", REQUIRED_FIELDS["gift-ideas"], {
        personId: person.id,
      });

      expect(await getOutcome(request)).toBe("404 not_found");
    });
  });
});
