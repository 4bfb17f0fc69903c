import type { Schemas } from "@keepdear/api";
import { throwNotFound } from "./errors";
import { type Invite, PUBLIC_URL, type ServerState } from "./state";

export function describeInvite({ code, expiresAt }: Invite): Schemas["Invite"] {
  return {
    inviteCode: code,
    inviteExpiresAt: new Date(expiresAt).toISOString(),
    inviteUrl: `${PUBLIC_URL}/join/${code}`,
  };
}

/** The user's active couple, or the pending one of an unexpired invite. */
export function describeCouple(state: ServerState, userId: string): Schemas["Couple"] {
  const partnerId = state.findPartnerId(userId);
  const invite = state.findOpenInvite(userId);
  const purchase = state.findPurchase(userId);
  return {
    id: state.findCouple(userId)?.id ?? invite?.coupleId ?? throwNotFound(),
    status: partnerId ? "active" : "pending",
    partner: partnerId ? { id: partnerId, displayName: state.getDisplayName(partnerId) } : null,
    invite: invite ? describeInvite(invite) : null,
    entitlement: purchase?.plan ?? "none",
    entitlementExpiresAt:
      purchase && purchase.plan !== "lifetime" ? new Date(purchase.expiresAt).toISOString() : null,
    payerId: purchase?.payerId ?? null,
    purchasesAvailable: state.arePurchasesAvailable,
  };
}
