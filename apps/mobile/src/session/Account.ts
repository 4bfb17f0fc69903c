import { ApiClient, RealtimeClient, SessionTokens, type TokenPair } from "@keepdear/api";
import type { Services } from "../services/services";
import { AccountStorage, CACHE_PREFIX } from "../storage/AccountStorage";
import { Replica } from "../sync/Replica";
import { RowWriter } from "../sync/RowWriter";
import { SyncLoop } from "../sync/SyncLoop";
import { Profile } from "./Profile";
import { type Session, saveSession } from "./storedSession";

export type SessionEndReason = "signed_out" | "expired" | "account_deleted";

type SessionEndListener = (reason: SessionEndReason) => Promise<void> | void;

type AccountOptions = {
  services: Services;
  session: Session;
  publicApi: ApiClient;
  onSessionRejected(): void;
};

/** Everything that exists once per signed-in user, from `open` to `close`. */
export class Account {
  readonly userId: string;
  readonly tokens: SessionTokens;
  readonly api: ApiClient;
  readonly realtime: RealtimeClient;
  readonly storage: AccountStorage;
  readonly profile: Profile;
  readonly replica: Replica;
  readonly syncLoop: SyncLoop;
  readonly writer: RowWriter;
  private readonly services: Services;
  private readonly endListeners = new Set<SessionEndListener>();
  private subscriptions: (() => void)[] = [];
  private tokenPair: TokenPair;
  private isOpen = false;

  constructor({ services, session, publicApi, onSessionRejected }: AccountOptions) {
    const connection = { baseUrl: services.config.apiUrl, transport: services.transport };
    this.services = services;
    this.userId = session.user.id;
    this.tokenPair = session;
    this.tokens = new SessionTokens({
      tokenPair: session,
      publicApi,
      onRotated: (tokenPair) => {
        this.tokenPair = tokenPair;
        this.persistSession();
      },
      onRejected: () => {
        if (this.isOpen) onSessionRejected();
      },
    });
    this.api = new ApiClient({ ...connection, tokens: this.tokens });
    this.realtime = new RealtimeClient({ ...connection, credentials: { tokens: this.tokens } });
    this.storage = new AccountStorage(services.storage, this.userId);
    this.profile = new Profile(session.user, this.api, this.storage);
    this.replica = new Replica(this.storage);
    this.syncLoop = new SyncLoop({
      api: this.api,
      replica: this.replica,
      onSnapshot: () => this.profile.refresh(),
    });
    this.writer = new RowWriter({
      clock: services.clock,
      random: services.random,
      userId: this.userId,
      replica: this.replica,
      onWritesReady: () => this.syncLoop.requestSync(),
    });
  }

  /** Loads the stored state and starts syncing. It does not wait for the network. */
  async open(): Promise<void> {
    await Promise.all([this.replica.load(), this.profile.load()]);
    this.isOpen = true;
    const { lifecycle, network } = this.services;
    this.subscriptions = [
      lifecycle.subscribe((state) => {
        if (state === "active") this.resumeSync();
        if (state === "background") this.realtime.disconnect();
      }),
      network.subscribe((isOnline) => {
        if (isOnline) this.resumeSync();
        else this.realtime.disconnect();
      }),
      this.realtime.subscribe(({ type }) => {
        if (type !== "auth:ok" && type !== "sync:changed") return;
        void this.syncLoop.requestSync();
        void this.profile.refresh();
      }),
      this.profile.store.subscribe(({ user }, previous) => {
        if (user !== previous.user) this.persistSession();
      }),
    ];
    this.resumeSync();
  }

  /** Registers work that must happen when the session ends, such as clearing a feature's files. */
  subscribeToEnd(listener: SessionEndListener): () => void {
    this.endListeners.add(listener);
    return () => this.endListeners.delete(listener);
  }

  /** Without `reason`, the session goes on and everything stored is kept for the next launch. */
  async close(reason?: SessionEndReason): Promise<void> {
    this.isOpen = false;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.syncLoop.stop();
    this.realtime.disconnect();
    if (!reason) return this.storage.close();
    await Promise.allSettled([...this.endListeners].map(async (listener) => listener(reason)));
    // Unsent writes survive every end but deletion, and are sent after the next sign-in.
    await this.storage.close(reason === "account_deleted" ? "" : CACHE_PREFIX);
  }

  private resumeSync(): void {
    void this.storage.flush();
    void this.syncLoop.requestSync();
    if (this.services.lifecycle.getState() !== "background") this.realtime.connect();
  }

  private persistSession(): void {
    if (!this.isOpen) return;
    const session = { ...this.tokenPair, user: this.profile.store.getState().user };
    // After a failed write, the server still accepts the previous refresh token once.
    saveSession(this.services.secureStorage, session).catch(() => {});
  }
}
