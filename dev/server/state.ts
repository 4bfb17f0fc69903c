import type { ResourceName, Row, Schemas, ServerFrame } from "@keepdear/api";
import type { Clock } from "@keepdear/mobile/src/services/clock";

export const PUBLIC_URL = "https://keepdear.example";

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export type User = Schemas["User"];

export type EmailCode = { purpose: string; code: string; expiresAt: number; attemptCount: number };

/** A refresh token stays valid until its successor is used. */
export type Session = { userId: string; refreshToken: string; previousRefreshToken?: string };

export type StoredRow = { resource: ResourceName; row: Row };

export type Tombstone = {
  ownerId: string;
  updatedAt: string;
  wasShared: boolean;
  shareToken?: string;
};

/** What one pull returned. A cursor names a snapshot, and the next pull sends the difference. */
export type Snapshot = { accessState: string; rows: Map<string, StoredRow> };

export type Invite = {
  code: string;
  coupleId: string;
  inviterId: string;
  expiresAt: number;
  isUsed: boolean;
};

/** `expiresAt` is infinite for the lifetime plan. */
export type Purchase = {
  plan: Schemas["Plan"];
  payerId: string;
  coupleId: string;
  expiresAt: number;
};

export type Couple = { id: string; userIds: [string, string]; messages: Schemas["Message"][] };

export type Pledge = {
  cancelToken: string;
  guestName: string;
  /** Null for a solo reservation. */
  amount: number | null;
  note: string;
  idempotencyKey?: string | null;
  /** The item as it was when the guest pledged. */
  item: Row<"wish-items">;
  isCancelled: boolean;
};

export type Reservation = {
  itemId: string;
  mode: Schemas["ReservationMode"];
  status: Schemas["ReservationStatus"];
  currency: string;
  pledges: Pledge[];
};

export type Socket = {
  audience: { session: Session } | { wishlistId: string };
  send(frame: ServerFrame): void;
  close(): void;
};

export class ServerState {
  readonly users = new Map<string, User>();
  readonly emailCodes = new Map<string, EmailCode>();
  readonly accessTokens = new Map<string, { session: Session; expiresAt: number }>();
  readonly sessions = new Set<Session>();
  readonly rows = new Map<string, StoredRow>();
  readonly tombstones = new Map<string, Tombstone>();
  readonly snapshots = new Map<string, Snapshot>();
  readonly invites = new Map<string, Invite>();
  readonly couples = new Set<Couple>();
  readonly formerCouples: (Couple & { unlinkedAt: string })[] = [];
  readonly purchases = new Map<string, Purchase>();
  readonly photoContents = new Map<string, Uint8Array>();
  readonly reservations: Reservation[] = [];
  /** By identity token. */
  readonly appleEmails = new Map<string, string>();
  /** By page URL. */
  readonly products = new Map<string, Partial<Schemas["ProductExtraction"]>>();
  readonly sockets = new Set<Socket>();
  isOnline = true;
  arePurchasesAvailable = true;
  private readonly clock: Pick<Clock, "getNow">;
  private sequenceNumber = 0;

  constructor(clock: Pick<Clock, "getNow">) {
    this.clock = clock;
  }

  getTime(): number {
    return this.clock.getNow().getTime();
  }

  getTimestamp(): string {
    return this.clock.getNow().toISOString();
  }

  /** Tokens and IDs are sequential, so that tests and screenshots are reproducible. */
  createToken(template = "Kd7mQ2xVb9LpT4sWn8HcRz"): string {
    this.sequenceNumber += 1;
    const suffix = String(this.sequenceNumber).padStart(4, "0");
    return template.slice(0, -suffix.length) + suffix;
  }

  createId(): string {
    return this.createToken("5e47e400-0000-4000-8000-000000000000");
  }

  listRows<Resource extends ResourceName>(resource: Resource): Row<Resource>[] {
    return [...this.rows.keys()].flatMap((id) => this.findRow(resource, id) ?? []);
  }

  findRow<Resource extends ResourceName>(
    resource: Resource,
    id: string | null,
  ): Row<Resource> | undefined {
    const stored = id === null ? undefined : this.rows.get(id);
    // A stored row is paired with its own resource, which `StoredRow` does not express.
    return stored?.resource === resource ? (stored.row as Row<Resource>) : undefined;
  }

  getDisplayName(userId: string): string {
    return this.users.get(userId)?.displayName ?? "";
  }

  findCouple(userId: string): Couple | undefined {
    return [...this.couples].find((couple) => couple.userIds.includes(userId));
  }

  findOpenInvite(userId: string): Invite | undefined {
    return [...this.invites.values()].find(
      ({ inviterId, isUsed, expiresAt }) =>
        inviterId === userId && !isUsed && expiresAt > this.getTime(),
    );
  }

  findPartnerId(userId: string): string | undefined {
    return this.findCouple(userId)?.userIds.find((id) => id !== userId);
  }

  /** The couple's longest-lasting unexpired purchase, which is its entitlement. */
  findPurchase(userId: string): Purchase | undefined {
    const coupleId = this.findCouple(userId)?.id;
    return [...this.purchases.values()]
      .filter((purchase) => purchase.coupleId === coupleId && purchase.expiresAt > this.getTime())
      .sort((first, second) => second.expiresAt - first.expiresAt)[0];
  }

  sendToUsers(userIds: string[], frame: ServerFrame): void {
    for (const { audience, send } of this.sockets) {
      if ("session" in audience && userIds.includes(audience.session.userId)) send(frame);
    }
  }

  /** Sends `sync:changed` to the user and the partner. */
  notifyMembers(userId: string): void {
    this.sendToUsers(this.findCouple(userId)?.userIds ?? [userId], { type: "sync:changed" });
  }

  notifyGuests(wishlistId: string): void {
    for (const { audience, send } of this.sockets) {
      if ("wishlistId" in audience && audience.wishlistId === wishlistId) {
        send({ type: "wishlist:changed" });
      }
    }
  }
}
