import { type ApiClient, ignoreNotFound, type Schemas } from "@keepdear/api";
import type { KeyValueStorage } from "../../services/storage";
import { CancelTokenStore } from "./deviceRecords";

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

  constructor(api: ApiClient, storage: KeyValueStorage, shareToken: string) {
    this.api = api;
    this.shareToken = shareToken;
    this.cancelTokens = new CancelTokenStore(storage, shareToken);
  }

  async fetchList(): Promise<GuestList> {
    const wishlist = await this.api
      .request("get", "/v1/guest/wishlists/{token}", { path: { token: this.shareToken } })
      .catch(ignoreNotFound);
    const cancelTokens = await this.cancelTokens.listTokens();
    const reservations = await Promise.all(
      cancelTokens.map((token) => this.fetchReservation(token)),
    );
    return { wishlist, reservations: reservations.filter((reservation) => reservation !== null) };
  }

  async reserveItem(id: string, body: Schemas["ReservationRequest"]): Promise<void> {
    const { cancelToken } = await this.api.request(
      "post",
      "/v1/guest/wishlists/{token}/items/{id}/reservations",
      { path: { token: this.shareToken, id }, body },
    );
    await this.cancelTokens.addToken(cancelToken);
  }

  async pledgeAmount(id: string, body: Schemas["PledgeRequest"]): Promise<void> {
    const { cancelToken } = await this.api.request(
      "post",
      "/v1/guest/wishlists/{token}/items/{id}/pledges",
      { path: { token: this.shareToken, id }, body },
    );
    await this.cancelTokens.addToken(cancelToken);
  }

  async cancelReservation({ cancelToken, status }: Reservation): Promise<void> {
    if (status !== "cancelled") {
      await this.api.request("post", "/v1/guest/cancellations", { body: { cancelToken } });
    }
    await this.cancelTokens.removeToken(cancelToken);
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
