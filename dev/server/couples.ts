import type { OutgoingMessage, Schemas } from "@keepdear/api";
import { throwError } from "./errors";
import { type Couple, DAY_MS, type Invite, type ServerState } from "./state";
import { restrictVisibility } from "./sync/storeChanges";

const PLAN_DURATIONS_MS = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS, lifetime: Infinity };

/** Returns the user's open invite, or a new one. */
export function openInvite(state: ServerState, inviterId: string): Invite {
  if (state.findCouple(inviterId)) throwError(409, "already_linked");
  const invite = state.findOpenInvite(inviterId) ?? {
    code: state.createToken("KD0000"),
    coupleId: state.createId(),
    inviterId,
    expiresAt: state.getTime() + DAY_MS,
    isUsed: false,
  };
  state.invites.set(invite.code, invite);
  state.notifyMembers(inviterId);
  return invite;
}

export function linkUsers(
  state: ServerState,
  userIds: Couple["userIds"],
  coupleId = state.createId(),
): void {
  if (userIds.some((userId) => state.findCouple(userId))) throwError(409, "already_linked");
  for (const userId of userIds) withdrawInvite(state, userId);
  state.couples.add({ id: coupleId, userIds, messages: [] });
  state.notifyMembers(userIds[0]);
}

/** Ends the user's pending or active couple, if there is one. */
export function unlinkCouple(state: ServerState, userId: string): void {
  withdrawInvite(state, userId);
  const couple = state.findCouple(userId);
  if (couple) {
    state.couples.delete(couple);
    state.formerCouples.push({ ...couple, unlinkedAt: state.getTimestamp() });
    restrictVisibility(state);
  }
  state.sendToUsers(couple?.userIds ?? [userId], { type: "sync:changed" });
}

function withdrawInvite(state: ServerState, inviterId: string): void {
  const invite = state.findOpenInvite(inviterId);
  if (invite) invite.expiresAt = state.getTime();
}

export function addPurchase(
  state: ServerState,
  payerId: string,
  plan: Schemas["Plan"],
  receipt = state.createToken(),
): void {
  const couple = state.findCouple(payerId) ?? throwError(409, "not_linked");
  const expiresAt = state.getTime() + PLAN_DURATIONS_MS[plan];
  state.purchases.set(receipt, { plan, payerId, coupleId: couple.id, expiresAt });
  state.notifyMembers(payerId);
}

export function requireEntitledCouple(state: ServerState, userId: string): Couple {
  return (
    (state.findPurchase(userId) && state.findCouple(userId)) ??
    throwError(403, "entitlement_required")
  );
}

/** Stores the message once per `id`, with a `sentAt` later than every earlier message's. */
export function addMessage(
  state: ServerState,
  senderId: string,
  { id, body }: OutgoingMessage,
  time = state.getTime(),
): Schemas["Message"] {
  const { id: coupleId, userIds, messages } = requireEntitledCouple(state, senderId);
  const storedMessage = messages.find((message) => message.id === id);
  if (storedMessage) return storedMessage;

  const lastSentAt = messages.at(-1)?.sentAt;
  const sentAt = new Date(
    Math.max(time, lastSentAt ? Date.parse(lastSentAt) + 1 : 0),
  ).toISOString();
  const message = { id, coupleId, senderId, body, sentAt };
  messages.push(message);
  state.sendToUsers(userIds, { type: "message:new", data: message });
  return message;
}
