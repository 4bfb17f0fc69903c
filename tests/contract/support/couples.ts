import { randomUUID } from "node:crypto";
import type { AxiosResponse } from "axios";
import { type Account, getResponseBody, signIn, type TestServer } from "../../support/client";

export async function createInviteCode(inviter: Account): Promise<string> {
  return (await getResponseBody(inviter.http.post("/v1/couple/invites"))).inviteCode;
}

export async function linkAccounts(inviter: Account, invitee: Account): Promise<void> {
  await getResponseBody(
    invitee.http.post("/v1/couple/join", { inviteCode: await createInviteCode(inviter) }),
  );
}

export function createReceipt(plan: string): string {
  return `dev-receipt:${plan}:${randomUUID()}`;
}

export function sendPurchase(
  payer: Account,
  plan = "monthly",
  receipt = createReceipt(plan),
): Promise<AxiosResponse> {
  return payer.http.post("/v1/couple/purchases", { plan, receipt });
}

/** Links two new accounts. Unless `plan` is null, `owner` buys it. */
export async function createCouple(
  server: TestServer,
  plan: string | null = "monthly",
): Promise<{ owner: Account; partner: Account }> {
  const [owner, partner] = await Promise.all([
    signIn(server, { displayName: "Maya" }),
    signIn(server, { displayName: "Jon" }),
  ]);
  await linkAccounts(owner, partner);
  if (plan) await getResponseBody(sendPurchase(owner, plan));
  return { owner, partner };
}
