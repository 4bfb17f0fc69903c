import { type ApiClient, ignoreNotFound, type Schemas } from "@keepdear/api";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type AccountStorage, CACHE_PREFIX } from "../storage/AccountStorage";
import type { User } from "./storedSession";

const COUPLE_KEY = `${CACHE_PREFIX}couple`;

export type Couple = Schemas["Couple"];

const coupleSchema = z.custom<Couple | null>((value) => typeof value === "object");

type ProfileState = {
  user: User;
  couple: Couple | null;
  /** False until the cache or the server has said whether there is a couple. */
  isCoupleLoaded: boolean;
};

/** The signed-in user and their couple, as last seen on the server. */
export class Profile {
  readonly store: StoreApi<ProfileState>;
  private readonly api: ApiClient;
  private readonly storage: AccountStorage;
  /** Advances with each refresh and update, so that a slow response never replaces newer state. */
  private revision = 0;

  constructor(user: User, api: ApiClient, storage: AccountStorage) {
    this.store = createStore<ProfileState>(() => ({ user, couple: null, isCoupleLoaded: false }));
    this.api = api;
    this.storage = storage;
  }

  async load(): Promise<void> {
    const couple = await this.storage.readValue(COUPLE_KEY, coupleSchema);
    this.store.setState({ couple: couple ?? null, isCoupleLoaded: couple !== undefined });
  }

  /** Never rejects. */
  async refresh(): Promise<void> {
    const revision = ++this.revision;
    try {
      const [user, couple] = await Promise.all([
        this.api.request("get", "/v1/account", {}),
        this.api.request("get", "/v1/couple", {}).catch(ignoreNotFound),
      ]);
      if (revision !== this.revision) return;
      this.setUser(user);
      this.setCouple(couple);
    } catch {
      // The cached state stays until the next connection refreshes it.
    }
  }

  setUser(user: User): void {
    this.revision += 1;
    if (!isEqualJson(user, this.store.getState().user)) this.store.setState({ user });
  }

  setCouple(couple: Couple | null): void {
    this.revision += 1;
    const state = this.store.getState();
    if (state.isCoupleLoaded && isEqualJson(couple, state.couple)) return;
    this.store.setState({ couple, isCoupleLoaded: true });
    this.storage.writeValue(COUPLE_KEY, couple);
  }
}

function isEqualJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
