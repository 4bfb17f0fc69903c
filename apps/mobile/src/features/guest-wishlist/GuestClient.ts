import { type ApiClient, ignoreNotFound, isRefusal, type Schemas } from "@keepdear/api";
import type { KeyValueStorage } from "../../services/storage";
import { CancelTokenStore, type Claim, PendingClaimStore } from "./deviceRecords";

export type GuestItem = Schemas["GuestWishItem"];
export type Reservation = Schemas["GuestReservation"] & { cancelToken: string };

export type GuestList = {
  /** Null if the list is unknown or its sharing is off. */
  wishlist: Schemas["GuestWishlist"] | null;
  /** Those that this phone made. */
  reservations: Reservation[];
};

/** The guest routes of one list. A signed-in `api` lets the server refuse the list's owner. */
export class GuestClient {
  readonly shareToken: string;
  private readonly api: ApiClient;
  private readonly cancelTokens: CancelTokenStore;
  private readonly pendingClaims: PendingClaimStore;
  private readonly inFlightKeys = new Set<string>();

  constructor(api: ApiClient, storage: KeyValueStorage, shareToken: string) {
    this.api = api;
    this.shareToken = shareToken;
    this.cancelTokens = new CancelTokenStore(storage, shareToken);
    this.pendingClaims = new PendingClaimStore(storage, shareToken);
  }

  async fetchList(): Promise<GuestList> {
    // These are read first, so that `wishlist` reflects each of them that reached the server.
    const unansweredClaims = (await this.pendingClaims.listClaims()).filter(
      ({ idempotencyKey }) => !this.inFlightKeys.has(idempotencyKey),
    );
    const wishlist = await this.api
      .request("get", "/v1/guest/wishlists/{token}", { path: { token: this.shareToken } })
      .catch(ignoreNotFound);
    if (wishlist) for (const claim of unansweredClaims) await this.recoverClaim(claim, wishlist);
    const cancelTokens = await this.cancelTokens.listTokens();
    const reservations = await Promise.all(
      cancelTokens.map((token) => this.fetchReservation(token)),
    );
    return { wishlist, reservations: reservations.filter((reservation) => reservation !== null) };
  }

  /** Stores `claim` until the server answers, so that a lost response does not lose its token. */
  async submitClaim(claim: Claim): Promise<void> {
    this.inFlightKeys.add(claim.idempotencyKey);
    try {
      await this.pendingClaims.addClaim(claim);
      const { cancelToken } = await this.sendClaim(claim);
      await this.cancelTokens.addToken(cancelToken);
      await this.pendingClaims.removeClaim(claim);
    } catch (error) {
      if (isRefusal(error)) await this.pendingClaims.removeClaim(claim);
      throw error;
    } finally {
      this.inFlightKeys.delete(claim.idempotencyKey);
    }
  }

  async cancelReservation({ cancelToken, status }: Reservation): Promise<void> {
    if (status !== "cancelled") {
      await this.api.request("post", "/v1/guest/cancellations", { body: { cancelToken } });
    }
    await this.cancelTokens.removeToken(cancelToken);
  }

  private sendClaim({ itemId, pledge, ...guest }: Claim): Promise<{ cancelToken: string }> {
    const path = { token: this.shareToken, id: itemId };
    return pledge
      ? this.api.request("post", "/v1/guest/wishlists/{token}/items/{id}/pledges", {
          path,
          body: { ...guest, ...pledge },
        })
      : this.api.request("post", "/v1/guest/wishlists/{token}/items/{id}/reservations", {
          path,
          body: guest,
        });
  }

  /** Repeating a claim returns its cancel token. One whose gift is available never arrived. */
  private async recoverClaim(claim: Claim, { items }: Schemas["GuestWishlist"]): Promise<void> {
    if (items.some(({ id, status }) => id === claim.itemId && status === "available")) {
      await this.pendingClaims.removeClaim(claim);
    } else {
      // After another failure the claim stays stored for the next load.
      await this.submitClaim(claim).catch(() => {});
    }
  }

  /** A split that the owner's archiving cancelled is kept, so that the guest learns of it. */
  private async fetchReservation(cancelToken: string): Promise<Reservation | null> {
    const reservation = await this.api
      .request("get", "/v1/guest/reservations/{cancelToken}", { path: { cancelToken } })
      .catch(ignoreNotFound);
    if (
      reservation &&
      (reservation.status !== "cancelled" || reservation.item.state === "archived")
    ) {
      return { ...reservation, cancelToken };
    }
    await this.cancelTokens.removeToken(cancelToken);
    return null;
  }
}
