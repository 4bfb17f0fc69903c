import { v5 as uuidv5 } from "uuid";
import { type Account, getResponseBody, signIn } from "../support/client";
import {
  createCouple,
  createInviteCode,
  createReceipt,
  linkAccounts,
  sendPurchase,
} from "./support/couples";
import { describeContract } from "./support/describeContract";
import { createRow, findPulledRow, getOutcome } from "./support/rows";

const sendJoin = (account: Account, inviteCode: string) =>
  account.http.post("/v1/couple/join", { inviteCode });
const getCouple = (account: Account) => account.http.get("/v1/couple");

describeContract("linking", (server) => {
  let inviter: Account;
  let invitee: Account;
  let inviteCode: string;
  beforeEach(async () => {
    [inviter, invitee] = await Promise.all([
      signIn(server, { displayName: "Maya" }),
      signIn(server),
    ]);
    inviteCode = await createInviteCode(inviter);
  });

  test("an account without an invite or a partner has no couple", async () => {
    expect(await getOutcome(getCouple(invitee))).toBe("404 not_found");
  });

  test("an invite makes the couple pending", async () => {
    expect(inviteCode).toMatch(/^[A-Z\d]{6}$/);
    expect((await getCouple(inviter)).data).toMatchObject({
      status: "pending",
      partner: null,
      invite: { inviteCode, inviteUrl: `${server.url}/join/${inviteCode}` },
    });
  });

  test("an invite names the inviter", async () => {
    expect((await invitee.http.get(`/v1/couple/invites/${inviteCode}`)).data).toEqual({
      inviterName: "Maya",
    });
  });

  test("a code is accepted in lower case with spaces", async () => {
    const { data } = await sendJoin(invitee, [...inviteCode.toLowerCase()].join(" "));

    expect(data).toEqual({
      id: expect.any(String),
      status: "active",
      partner: { id: inviter.user.id, displayName: "Maya" },
      invite: null,
      entitlement: "none",
      entitlementExpiresAt: null,
      payerId: null,
      purchasesAvailable: true,
    });
  });

  test("a code cannot be used by its inviter", async () => {
    expect(await getOutcome(sendJoin(inviter, inviteCode))).toBe("409 own_invite");
  });

  test("a code works once", async () => {
    await sendJoin(invitee, inviteCode);

    expect(await getOutcome(sendJoin(await signIn(server), inviteCode))).toBe("409 invite_used");
  });

  test("a withdrawn code has expired", async () => {
    await inviter.http.delete("/v1/couple");

    expect(await getOutcome(sendJoin(invitee, inviteCode))).toBe("409 invite_expired");
  });

  test("a linked account can neither join nor invite", async () => {
    await linkAccounts(await signIn(server), invitee);

    expect(await getOutcome(sendJoin(invitee, inviteCode))).toBe("409 already_linked");
    expect(await getOutcome(invitee.http.post("/v1/couple/invites"))).toBe("409 already_linked");
  });
});

describeContract("entitlement", (server) => {
  test.each(["partner", "messages"])("/v1/couple/%s needs a plan", async (route) => {
    const { partner } = await createCouple(server, null);

    expect(await getOutcome(partner.http.get(`/v1/couple/${route}`))).toBe(
      "403 entitlement_required",
    );
  });

  test("one purchase entitles both partners", async () => {
    const { owner, partner } = await createCouple(server, "yearly");

    expect((await getCouple(partner)).data).toMatchObject({
      entitlement: "yearly",
      entitlementExpiresAt: expect.any(String),
      payerId: owner.user.id,
    });
  });

  test("a receipt for another plan is refused", async () => {
    const { owner } = await createCouple(server, null);

    expect(await getOutcome(sendPurchase(owner, "lifetime", createReceipt("monthly")))).toBe(
      "422 invalid_receipt",
    );
  });

  test("another couple cannot reuse a receipt", async () => {
    const [first, second] = [await createCouple(server, null), await createCouple(server, null)];
    const receipt = createReceipt("monthly");
    await sendPurchase(first.owner, "monthly", receipt);

    expect(await getOutcome(sendPurchase(second.owner, "monthly", receipt))).toBe(
      "409 receipt_used",
    );
  });

  test.each([
    ["monthly", "200"],
    ["lifetime", "409 nothing_to_restore"],
  ])("restoring a %s plan in a new couple gets %s", async (plan, expectedOutcome) => {
    const { owner } = await createCouple(server, plan);
    await owner.http.delete("/v1/couple");
    await linkAccounts(owner, await signIn(server));

    expect(await getOutcome(owner.http.post("/v1/couple/purchases/restore"))).toBe(expectedOutcome);
  });

  test("the partner profile holds the profile row and the shared wishlists only", async () => {
    const { owner, partner } = await createCouple(server);
    const id = uuidv5("profile", owner.user.id);
    await createRow(owner, "people", {
      id,
      isProfile: true,
      name: "Maya R.",
      birthday: "1992-05-20",
    });
    const preference = await createRow(owner, "preferences", { personId: id });
    const list = await createRow(owner, "wishlists", { sharingEnabled: true });
    await createRow(owner, "wishlists");
    await createRow(owner, "preferences");

    expect(await getResponseBody(partner.http.get("/v1/couple/partner"))).toEqual({
      id: owner.user.id,
      name: "Maya R.",
      birthday: "1992-05-20",
      birthYearKnown: true,
      preferences: [{ id: preference.id, kind: "like", label: "Tea", value: "" }],
      wishlists: [{ id: list.id, title: "Birthday", shareToken: list.shareToken }],
    });
  });

  test("deleting an account ends the couple and leaves the partner's rows", async () => {
    const { owner, partner } = await createCouple(server);
    const task = await createRow(partner, "tasks", { assigneeId: owner.user.id });

    await getResponseBody(owner.http.delete("/v1/account"));

    expect(await getOutcome(getCouple(partner))).toBe("404 not_found");
    expect(await findPulledRow(partner, task.id)).toEqual({
      ...task,
      assigneeId: null,
      visibility: "private",
    });
  });
});
