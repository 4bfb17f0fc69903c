// What this phone remembers about wishlist links. It belongs to no account and survives sign-out,
// so the keys hold a hash of each share token instead of the token.

import { v5 as uuidv5 } from "uuid";
import { z } from "zod";
import type { KeyValueStorage } from "../../services/storage";
import { parseStoredValue } from "../../storage/parseStoredValue";

const TOKEN_NAMESPACE = "7c1f0a52-5d0e-4b8a-9f43-2e6b1d9c8a70";

function getListPrefix(shareToken: string): string {
  return `v1/wishlist-link/${uuidv5(shareToken, TOKEN_NAMESPACE)}/`;
}

function getOwnershipKey(shareToken: string): string {
  return `${getListPrefix(shareToken)}owned`;
}

function getReservationPrefix(shareToken: string): string {
  return `${getListPrefix(shareToken)}reservation/`;
}

export async function saveOwnedLists(storage: KeyValueStorage, tokens: string[]): Promise<void> {
  if (tokens.length > 0) {
    await storage.multiSet(tokens.map((token) => [getOwnershipKey(token), "1"]));
  }
}

export async function removeOwnedLists(storage: KeyValueStorage, tokens: string[]): Promise<void> {
  if (tokens.length > 0) await storage.multiRemove(tokens.map(getOwnershipKey));
}

export async function isOwnedList(storage: KeyValueStorage, shareToken: string): Promise<boolean> {
  return (await storage.getItem(getOwnershipKey(shareToken))) !== null;
}

/** The cancel tokens of the reservations that this phone made on one list. */
export class CancelTokenStore {
  private readonly storage: KeyValueStorage;
  private readonly prefix: string;

  constructor(storage: KeyValueStorage, shareToken: string) {
    this.storage = storage;
    this.prefix = getReservationPrefix(shareToken);
  }

  async listTokens(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  addToken(cancelToken: string): Promise<void> {
    return this.storage.setItem(this.prefix + cancelToken, "1");
  }

  removeToken(cancelToken: string): Promise<void> {
    return this.storage.removeItem(this.prefix + cancelToken);
  }
}

const claimSchema = z.object({
  itemId: z.string(),
  idempotencyKey: z.string(),
  guestName: z.string(),
  guestEmail: z.string().nullable(),
  /** Absent when the whole gift is reserved. */
  pledge: z.object({ amount: z.number(), note: z.string() }).optional(),
});

/** A request for a reservation or a pledge. */
export type Claim = z.infer<typeof claimSchema>;

/** The claims on one list that this phone has sent and the server has not answered. */
export class PendingClaimStore {
  private readonly storage: KeyValueStorage;
  private readonly prefix: string;

  constructor(storage: KeyValueStorage, shareToken: string) {
    this.storage = storage;
    this.prefix = `${getListPrefix(shareToken)}claim/`;
  }

  async listClaims(): Promise<Claim[]> {
    const keys = await this.storage.getAllKeys();
    const entries = await this.storage.multiGet(keys.filter((key) => key.startsWith(this.prefix)));
    return entries.flatMap(([, text]) => parseStoredValue(text, claimSchema) ?? []);
  }

  addClaim(claim: Claim): Promise<void> {
    return this.storage.setItem(this.prefix + claim.idempotencyKey, JSON.stringify(claim));
  }

  removeClaim(claim: Claim): Promise<void> {
    return this.storage.removeItem(this.prefix + claim.idempotencyKey);
  }
}
