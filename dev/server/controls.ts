import type { ResourceName, Row, Schemas } from "@keepdear/api";
import { addMessage, addPurchase, linkUsers, openInvite, unlinkCouple } from "./couples";
import { throwError } from "./errors";
import { addPledge, type PledgeRequest } from "./guest/reservations";
import { createSession, revokeAllSessions } from "./sessions";
import type { ServerState, StoredRow } from "./state";
import { storeChanges, storePhotoContent } from "./sync/storeChanges";

/** Direct access to the server's state, for tests and screenshots. It bypasses validation. */
export type StateControls = {
  /** The latest sign-in or email-change code that was sent to `email`. */
  getSignInCode(email: string): string;
  createSession(email: string, displayName?: string): Schemas["Session"];
  expireAccessTokens(): void;
  revokeSessions(userId: string): void;
  /** Link the couple first: without one, a `shared` row is stored as `private`. */
  seedRows(userId: string, rows: StoredRow[]): void;
  /** Every user's rows. */
  listRows<Resource extends ResourceName>(resource: Resource): Row<Resource>[];
  /** Stores the bytes of a seeded `photos` row, and marks it as uploaded. */
  seedPhotoContent(photoId: string, bytes: Uint8Array): void;
  /** Reserves or splits a wish item as a guest, and returns the cancel token. */
  seedPledge(itemId: string, request: PledgeRequest): string;
  /** Sets the extraction result for the page at `url`. Omitted fields are null. */
  seedProduct(url: string, product: Partial<Schemas["ProductExtraction"]>): void;
  /** Makes Apple sign-in accept `identityToken`. */
  seedAppleIdentity(identityToken: string, email: string): void;
  /** Returns the invite code. */
  createInvite(inviterId: string): string;
  /** Given a `plan`, `payerId` also buys it. */
  linkCouple(payerId: string, partnerId: string, plan?: Schemas["Plan"]): void;
  unlinkCouple(userId: string): void;
  /** With false, the server acts as one without a receipt verifier. */
  setPurchasesAvailable(areAvailable: boolean): void;
  /** Appends to the chat, oldest first, and delivers to open sockets. */
  seedMessages(messages: { senderId: string; body: string; sentAt?: string }[]): void;
  /** While offline, every request and connection fails, and open sockets are closed. */
  setOnline(isOnline: boolean): void;
};

export function createStateControls(state: ServerState): StateControls {
  return {
    getSignInCode(email) {
      const entry = state.emailCodes.get(email);
      if (!entry) throw new Error(`No unused code was sent to ${email}`);
      return entry.code;
    },
    createSession: (email, displayName) => createSession(state, email, displayName),
    expireAccessTokens: () => state.accessTokens.clear(),
    revokeSessions: (userId) => revokeAllSessions(state, userId),
    seedRows(ownerId, rows) {
      storeChanges(
        state,
        rows.map(({ resource, row }) => ({ resource, id: row.id, row: { ...row, ownerId } })),
      );
    },
    listRows: (resource) => state.listRows(resource),
    seedPhotoContent: (id, bytes) => storePhotoContent(state, id, bytes),
    seedPledge: (itemId, request) =>
      addPledge(
        state,
        state.findRow("wish-items", itemId) ?? throwError(404, "not_found"),
        request,
      ),
    seedProduct: (url, product) => void state.products.set(url, product),
    seedAppleIdentity: (identityToken, email) => void state.appleEmails.set(identityToken, email),
    createInvite: (inviterId) => openInvite(state, inviterId).code,
    linkCouple(payerId, partnerId, plan) {
      linkUsers(state, [payerId, partnerId]);
      if (plan) addPurchase(state, payerId, plan);
    },
    unlinkCouple: (userId) => unlinkCouple(state, userId),
    setPurchasesAvailable(areAvailable) {
      state.arePurchasesAvailable = areAvailable;
    },
    seedMessages(messages) {
      for (const { senderId, body, sentAt = state.getTimestamp() } of messages) {
        addMessage(state, senderId, { id: state.createId(), body }, Date.parse(sentAt));
      }
    },
    setOnline(isOnline) {
      state.isOnline = isOnline;
      if (!isOnline) for (const socket of state.sockets) socket.close();
    },
  };
}
