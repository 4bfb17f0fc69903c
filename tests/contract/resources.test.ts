import { RESOURCE_NAMES, ROW_DEFAULTS } from "@keepdear/api";
import { type Account, signIn } from "../support/client";
import { describeContract } from "./support/describeContract";
import {
  CREATED,
  createRow,
  findPulledRow,
  getOutcome,
  LATER,
  PARENTS,
  pullChanges,
  REQUIRED_FIELDS,
  sendDelete,
  sendPut,
} from "./support/rows";

const TOKEN = expect.stringMatching(/^[\w-]{22}$/);
const GENERATED_FIELDS = {
  wishlists: { shareToken: TOKEN },
  "preference-shares": { token: TOKEN },
};

describeContract("resources", (server) => {
  let owner: Account;
  let stranger: Account;
  beforeAll(async () => {
    [owner, stranger] = await Promise.all([signIn(server), signIn(server)]);
  });

  describe.each(RESOURCE_NAMES)("%s", (resource) => {
    test("a new row gets exactly the defaults that the app assumes", async () => {
      const parent = PARENTS[resource];

      expect(await createRow(owner, resource)).toEqual({
        ...ROW_DEFAULTS[resource],
        ...REQUIRED_FIELDS[resource],
        ...Reflect.get(GENERATED_FIELDS, resource),
        ...(parent && { [parent.field]: expect.any(String) }),
        id: expect.any(String),
        ownerId: owner.user.id,
        createdAt: CREATED,
        updatedAt: CREATED,
      });
    });

    test("a pulled row can be written back unchanged", async () => {
      const row = await createRow(owner, resource);

      await sendPut(owner, resource, { ...(await findPulledRow(owner, row.id)) });

      expect(await findPulledRow(owner, row.id)).toEqual({ ...row, updatedAt: LATER });
    });

    test("a deletion arrives in the next pull", async () => {
      const { id } = await createRow(owner, resource);
      const { cursor } = await pullChanges(owner);

      expect(await getOutcome(sendDelete(owner, resource, id))).toBe("204");
      expect((await pullChanges(owner, cursor)).changes).toEqual([{ resource, id, row: null }]);
    });

    test("another account can neither read nor change a row", async () => {
      const row = await createRow(owner, resource);

      expect(await findPulledRow(stranger, row.id)).toBeUndefined();
      expect(await getOutcome(sendPut(stranger, resource, row))).toBe("404 not_found");
      expect(await getOutcome(sendDelete(stranger, resource, row.id))).toBe("404 not_found");
      expect(await findPulledRow(owner, row.id)).toEqual(row);
    });
  });

  test.each([
    ["people", "name", " "],
    ["people", "name", "a".repeat(201)],
    ["people", "name", "a\0b"],
    ["people", "closeness", 6],
    ["people", "relation", "rival"],
    ["people", "birthday", "2027-02-29"],
    ["people", "isProfile", true],
    ["preferences", "label", ""],
    ["date-events", "reminderDays", 91],
    ["wishlists", "shareToken", "short"],
    ["wish-items", "price", -1],
    ["wish-items", "price", 0.5],
    ["wish-items", "price", 10 ** 12 + 1],
    ["wish-items", "currency", "euro"],
    ["wish-items", "priority", 0],
    ["photos", "albumId", null],
  ] as const)("%s refuses an invalid %s and names it (%#)", async (resource, field, value) => {
    const { id: _id, shareToken: _shareToken, ...fields } = await createRow(owner, resource);

    expect(await sendPut(owner, resource, fields, { [field]: value })).toMatchObject({
      status: 422,
      data: { code: "invalid_value", field },
    });
  });

  test("a length limit counts an emoji as one character", async () => {
    const name = "🎁".repeat(200);

    expect(await createRow(owner, "people", { name })).toMatchObject({ name });
  });

  test("an amount without a currency is stored as USD", async () => {
    expect(await createRow(owner, "gift-ideas", { price: 1999 })).toMatchObject({
      currency: "USD",
    });
  });

  test("a share token never changes", async () => {
    const list = await createRow(owner, "wishlists");

    const { data } = await sendPut(owner, "wishlists", list, { shareToken: "A".repeat(22) });

    expect(data.shareToken).toBe(list.shareToken);
  });

  test("a duplicate share token is refused", async () => {
    const { title, shareToken } = await createRow(owner, "wishlists");

    expect(await getOutcome(sendPut(stranger, "wishlists", { title, shareToken }))).toBe(
      "409 duplicate_share_token",
    );
  });

  test("a revoked preference link stays revoked", async () => {
    const share = await createRow(owner, "preference-shares", { revoked: true });

    expect(
      (await sendPut(owner, "preference-shares", share, { revoked: false })).data.revoked,
    ).toBe(true);
  });
});
