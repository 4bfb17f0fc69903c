import { type Account, createHttpClient, getResponseBody, signIn } from "../support/client";
import { describeContract } from "./support/describeContract";
import {
  createRow,
  type Fields,
  getOutcome,
  pullChanges,
  sendDelete,
  sendPut,
  type TestRow,
} from "./support/rows";

describeContract("guest routes", (server) => {
  let owner: Account;
  let list: TestRow;
  let item: TestRow;
  beforeEach(async () => {
    owner = await signIn(server, { displayName: "Maya" });
    list = await createRow(owner, "wishlists", { sharingEnabled: true });
    item = await createRow(owner, "wish-items", {
      wishlistId: list.id,
      price: 20_000,
      splittable: true,
    });
  });

  const getListPath = () => `/v1/guest/wishlists/${list.shareToken}`;
  const getList = () => createHttpClient(server).get(getListPath());
  const getItem = async () => (await getResponseBody(getList())).items[0];
  const postToItem = (action: string, body: Fields) =>
    createHttpClient(server).post(`${getListPath()}/items/${item.id}/${action}`, {
      guestName: "Ana",
      ...body,
    });
  const reserve = () => postToItem("reservations", {});
  const pledge = (amount: number, body: Fields = {}) => postToItem("pledges", { amount, ...body });
  const cancel = ({ cancelToken }: Fields) =>
    createHttpClient(server).post("/v1/guest/cancellations", { cancelToken });
  const getReservation = ({ cancelToken }: Fields) =>
    getResponseBody(createHttpClient(server).get(`/v1/guest/reservations/${cancelToken}`));

  test("a guest reads the unarchived items without an account", async () => {
    await createRow(owner, "wish-items", { wishlistId: list.id, archived: true });

    expect((await getList()).data).toEqual({
      title: "Birthday",
      ownerName: "Maya",
      items: [
        {
          id: item.id,
          title: "Lamp",
          note: "",
          url: null,
          price: 20_000,
          currency: "EUR",
          priority: 2,
          photoPath: null,
          status: "available",
          remainingAmount: 20_000,
          canReserve: true,
          canPledge: true,
        },
      ],
    });
  });

  test("a list whose sharing is off is not found", async () => {
    await sendPut(owner, "wishlists", list, { sharingEnabled: false });

    expect(await getOutcome(getList())).toBe("404 not_found");
  });

  test("the owner's token and an invalid token are refused", async () => {
    expect(await getOutcome(owner.http.get(getListPath()))).toBe("403 own_wishlist");
    expect(await getOutcome(createHttpClient(server, "unknown").get(getListPath()))).toBe(
      "401 unauthorized",
    );
  });

  test("a reserved item is taken for everyone else", async () => {
    await reserve();

    expect(await getItem()).toMatchObject({ status: "taken", remainingAmount: null });
    expect(await getOutcome(reserve())).toBe("409 already_reserved");
    expect(await getOutcome(pledge(1))).toBe("409 already_reserved");
  });

  test("a pledge must be an integer from 1 to the remaining amount", async () => {
    await pledge(12_000);
    const outcomes = [];

    for (const amount of [8001, 0, -1, 0.5, 8000]) outcomes.push(await getOutcome(pledge(amount)));

    expect(outcomes).toEqual([
      "409 pledge_exceeds_remaining",
      ...Array(3).fill("422 invalid_value"),
      "200",
    ]);
    expect(await getItem()).toMatchObject({ status: "taken", remainingAmount: 0 });
  });

  test("an item that is not splittable takes no pledge", async () => {
    await sendPut(owner, "wish-items", item, { splittable: false });

    expect(await getOutcome(pledge(1))).toBe("409 not_splittable");
  });

  test("a repeated idempotency key makes one pledge", async () => {
    const first = await pledge(5000, { idempotencyKey: "form" });
    const second = await pledge(5000, { idempotencyKey: "form" });

    expect(second.data).toEqual(first.data);
    expect(await getItem()).toMatchObject({ status: "split_open", remainingAmount: 15_000 });
  });

  test("cancelling reopens a split, and the last cancellation frees the item", async () => {
    const [first, second] = [await pledge(12_000), await pledge(8000)];

    await cancel(second.data);
    expect(await getItem()).toMatchObject({ status: "split_open", remainingAmount: 8000 });
    await cancel(first.data);
    expect(await getItem()).toMatchObject({ status: "available" });
  });

  test("pledgers see each other's names, amounts and notes", async () => {
    const { data } = await pledge(12_000);
    await pledge(3000, { guestName: "Ben", guestEmail: "ben@example.com", note: "I can buy it" });

    expect(await getReservation(data)).toEqual({
      mode: "split",
      status: "open",
      ownerName: "Maya",
      shareToken: list.shareToken,
      item: expect.objectContaining({ id: item.id, state: "unchanged" }),
      amount: 12_000,
      currency: "EUR",
      remainingAmount: 5000,
      pledgers: [
        { guestName: "Ana", amount: 12_000, note: "", isYou: true },
        { guestName: "Ben", amount: 3000, note: "I can buy it", isYou: false },
      ],
    });
  });

  test.each([
    [{ price: 10_000 }, { status: "complete", remainingAmount: 0, item: { state: "changed" } }],
    [{ currency: "JPY" }, { status: "open", remainingAmount: null, item: { state: "changed" } }],
    [{ archived: true }, { status: "cancelled", pledgers: [], item: { state: "archived" } }],
  ])("the owner's change %j reaches the pledger's reservation", async (changes, expected) => {
    const { data } = await pledge(15_000);

    await getResponseBody(sendPut(owner, "wish-items", item, changes));

    expect(await getReservation(data)).toMatchObject(expected);
  });

  test("a reservation outlives its item", async () => {
    const { data } = await reserve();

    await sendDelete(owner, "wish-items", item.id);

    expect(await getReservation(data)).toMatchObject({
      status: "complete",
      item: { state: "deleted", title: "Lamp" },
    });
  });

  test("the owner's pull does not depend on reservations", async () => {
    const { cursor } = await pullChanges(owner);
    const pageBefore = await pullChanges(owner, cursor);

    await getResponseBody(cancel(await getResponseBody(reserve())));
    await getResponseBody(pledge(5000));

    expect(await pullChanges(owner, cursor)).toEqual(pageBefore);
  });
});
