import { RESOURCE_NAMES } from "@keepdear/api";
import { type Account, signIn } from "../support/client";
import { createCouple, linkAccounts, sendPurchase } from "./support/couples";
import { describeContract } from "./support/describeContract";
import {
  createRow,
  EARLIER,
  findPulledRow,
  getOutcome,
  pullChanges,
  REQUIRED_FIELDS,
  sendDelete,
  sendPut,
} from "./support/rows";

const OWNER_ONLY_RESOURCES = ["preference-shares", "wishlists", "wish-items"] as const;
const SHAREABLE_RESOURCES = RESOURCE_NAMES.filter(
  (resource) => !OWNER_ONLY_RESOURCES.some((name) => name === resource),
);
const SHARED = { visibility: "shared" };

describeContract("visibility", (server) => {
  let owner: Account;
  let partner: Account;
  beforeAll(async () => {
    ({ owner, partner } = await createCouple(server));
  });

  test.each(SHAREABLE_RESOURCES)(
    "the partner reads and edits shared %s, but cannot delete them",
    async (resource) => {
      const row = await createRow(owner, resource, SHARED);

      expect(await findPulledRow(partner, row.id)).toEqual(row);
      expect(await getOutcome(sendPut(partner, resource, row))).toBe("200");
      expect(await getOutcome(sendDelete(partner, resource, row.id))).toBe("403 owner_only");
    },
  );

  test.each([
    ...SHAREABLE_RESOURCES.map((resource) => [resource, "private"] as const),
    ...OWNER_ONLY_RESOURCES.map((resource) => [resource, "shared"] as const),
  ])("the partner has no access to %s written as %s", async (resource, visibility) => {
    const row = await createRow(owner, resource, { visibility });

    expect(await findPulledRow(partner, row.id)).toBeUndefined();
    expect(await getOutcome(sendPut(partner, resource, row))).toBe("404 not_found");
  });

  test("only the owner changes visibility", async () => {
    const goal = await createRow(owner, "goals", SHARED);

    expect(await getOutcome(sendPut(partner, "goals", goal, { visibility: "private" }))).toBe(
      "403 owner_only",
    );
  });

  test("a stale write still unshares, and the partner's pull resets", async () => {
    const goal = await createRow(owner, "goals", SHARED);
    const { cursor } = await pullChanges(partner);

    await sendPut(owner, "goals", goal, { visibility: "private", updatedAt: EARLIER });

    const page = await pullChanges(partner, cursor);
    expect(page.reset).toBe(true);
    expect(page.changes).not.toContainEqual(expect.objectContaining({ id: goal.id }));
  });

  test("a child that the partner adds belongs to the parent's owner", async () => {
    const goal = await createRow(owner, "goals", SHARED);

    expect(await createRow(partner, "tasks", { goalId: goal.id })).toMatchObject({
      ownerId: owner.user.id,
      ...SHARED,
    });
  });

  test("the partner's idea survives the deletion of its person", async () => {
    const person = await createRow(owner, "people", SHARED);
    const idea = await createRow(partner, "gift-ideas", { personId: person.id });

    await sendDelete(owner, "people", person.id);

    expect(await findPulledRow(partner, idea.id)).toMatchObject({
      personId: null,
      visibility: "private",
    });
  });

  test("a hidden reference reads as null and survives the partner's edit", async () => {
    const person = await createRow(owner, "people");
    const { id } = await createRow(owner, "date-events", { ...SHARED, personId: person.id });
    const event = await findPulledRow(partner, id);

    await sendPut(partner, "date-events", { ...event }, { title: "Renamed" });

    expect(event).toMatchObject({ personId: null });
    expect(await findPulledRow(owner, id)).toMatchObject({ title: "Renamed", personId: person.id });
  });

  test("unsharing a person unshares the ideas for that person", async () => {
    const person = await createRow(owner, "people", SHARED);
    const idea = await createRow(owner, "gift-ideas", { ...SHARED, personId: person.id });

    await sendPut(owner, "people", person, { visibility: "private" });

    expect(await findPulledRow(owner, idea.id)).toMatchObject({ visibility: "private" });
  });

  test("assigning a task to the partner shares it", async () => {
    const task = await createRow(owner, "tasks", { assigneeId: partner.user.id });

    expect(await findPulledRow(partner, task.id)).toMatchObject(SHARED);
  });

  test("an omitted assigneeId keeps the assignment", async () => {
    const task = await createRow(owner, "tasks", { assigneeId: partner.user.id });

    const { data } = await sendPut(owner, "tasks", task, { done: true });

    expect(data).toMatchObject({ done: true, assigneeId: partner.user.id });
  });

  test("a null assigneeId clears the assignment", async () => {
    const task = await createRow(owner, "tasks", { assigneeId: partner.user.id });

    const { data } = await sendPut(owner, "tasks", task, { assigneeId: null });

    expect(data).toMatchObject({ ...SHARED, assigneeId: null });
  });

  test("an edit of an outdated assigned task does not share it again", async () => {
    const task = await createRow(owner, "tasks", { assigneeId: partner.user.id });
    await sendPut(owner, "tasks", task, { visibility: "private" });

    const { data } = await sendPut(owner, "tasks", task, { done: true });

    expect(data).toMatchObject({ done: true, visibility: "private", assigneeId: null });
  });

  test("the partner's promise stays editable after its person is unshared", async () => {
    const person = await createRow(owner, "people", SHARED);
    const promise = await createRow(partner, "promises", { ...SHARED, personId: person.id });
    await sendPut(owner, "people", person, { visibility: "private" });

    const { data } = await sendPut(owner, "promises", promise, { bought: true });

    expect(data).toMatchObject({ ...SHARED, bought: true, personId: person.id });
  });

  test("the partner's idea cannot be moved under a private person", async () => {
    const person = await createRow(owner, "people");
    const idea = await createRow(partner, "gift-ideas", SHARED);

    const request = sendPut(owner, "gift-ideas", idea, { personId: person.id });

    expect(await getOutcome(request)).toBe("422 private_parent");
  });

  test("a private goal's task cannot be assigned to the partner", async () => {
    const goal = await createRow(owner, "goals");

    const request = sendPut(owner, "tasks", REQUIRED_FIELDS.tasks, {
      goalId: goal.id,
      assigneeId: partner.user.id,
    });

    expect(await getOutcome(request)).toBe("422 private_parent");
  });

  test("without a couple, shared is stored as private", async () => {
    expect(await createRow(await signIn(server), "goals", SHARED)).toMatchObject({
      visibility: "private",
    });
  });

  test("the partner's rows arrive only with a plan", async () => {
    const couple = await createCouple(server, null);
    const row = await createRow(couple.owner, "goals", SHARED);
    const unpaidPage = await pullChanges(couple.partner);

    await sendPurchase(couple.owner);

    expect(unpaidPage.changes).toEqual([]);
    expect(await pullChanges(couple.partner, unpaidPage.cursor)).toMatchObject({
      reset: true,
      changes: [{ row }],
    });
  });

  test("unlinking makes shared rows private and clears assignments", async () => {
    const couple = await createCouple(server);
    const task = await createRow(couple.owner, "tasks", { assigneeId: couple.partner.user.id });
    const { cursor } = await pullChanges(couple.partner);

    await couple.partner.http.delete("/v1/couple");

    expect(await pullChanges(couple.partner, cursor)).toMatchObject({ reset: true, changes: [] });
    expect(await findPulledRow(couple.owner, task.id)).toMatchObject({
      visibility: "private",
      assigneeId: null,
    });
  });

  test("after linking again, only a write made since unlinking shares a row", async () => {
    const couple = await createCouple(server);
    await couple.partner.http.delete("/v1/couple");
    await linkAccounts(couple.owner, await signIn(server));

    const queuedGoal = await createRow(couple.owner, "goals", { ...SHARED, updatedAt: EARLIER });
    const newGoal = await couple.owner.putRow("goals", { ...SHARED, title: "Porto" });

    expect([queuedGoal.visibility, newGoal.visibility]).toEqual(["private", "shared"]);
  });

  test("a later partner sees nothing from an earlier couple", async () => {
    const couple = await createCouple(server);
    await createRow(couple.owner, "goals", SHARED);
    await couple.owner.http.delete("/v1/couple");
    const laterPartner = await signIn(server);

    await linkAccounts(couple.owner, laterPartner);
    await sendPurchase(laterPartner);

    expect((await pullChanges(laterPartner)).changes).toEqual([]);
  });
});
