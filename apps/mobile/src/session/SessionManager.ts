import { ApiClient } from "@keepdear/api";
import { createStore } from "zustand/vanilla";
import type { Services } from "../services/services";
import { Account, type SessionEndReason } from "./Account";
import { loadSession, removeSession, type Session, saveSession } from "./storedSession";

export type SessionState = {
  /** `unreadable` means that device storage failed at launch; `restoreSession` tries again. */
  status: "loading" | "ready" | "unreadable";
  account: Account | null;
  /** Why the last session ended, or null if none has since launch. */
  endReason: SessionEndReason | null;
};

/** Opens an `Account` at launch or sign-in, and closes it when its session ends. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({
    status: "loading",
    account: null,
    endReason: null,
  }));
  /** Calls the routes that need no session. */
  readonly publicApi: ApiClient;
  private readonly services: Services;
  /** True while a request that revokes the session is in flight, so that its reason stands. */
  private isRevoking = false;

  constructor(services: Services) {
    this.services = services;
    this.publicApi = new ApiClient({
      baseUrl: services.config.apiUrl,
      transport: services.transport,
    });
  }

  async restoreSession(): Promise<void> {
    try {
      const session = await loadSession(this.services.secureStorage);
      if (session) await this.openAccount(session);
      this.store.setState({ status: "ready" });
    } catch {
      this.store.setState({ status: "unreadable" });
    }
  }

  /** `session` is the response of a sign-in route. */
  async startSession(session: Session): Promise<void> {
    await saveSession(this.services.secureStorage, session);
    await this.openAccount(session);
  }

  /** Ends the session at once. Revoking it on the server is attempted, but needs no network. */
  async signOut(): Promise<void> {
    const { account } = this.store.getState();
    account?.api.request("delete", "/v1/auth/sessions/current", {}).catch(() => {});
    await this.endSession("signed_out");
  }

  signOutEverywhere(): Promise<void> {
    return this.revokeSession("/v1/auth/sessions", "signed_out");
  }

  deleteAccount(): Promise<void> {
    return this.revokeSession("/v1/account", "account_deleted");
  }

  /** Ends the session on this device only. */
  async endSession(reason: SessionEndReason): Promise<void> {
    const { account } = this.store.getState();
    try {
      await Promise.all([account?.close(reason), removeSession(this.services.secureStorage)]);
    } finally {
      this.store.setState({ account: null, endReason: reason });
    }
  }

  /** Stops all background work and keeps the session, as when the app is terminated. */
  async dispose(): Promise<void> {
    await this.store.getState().account?.close();
  }

  private async revokeSession(
    path: "/v1/auth/sessions" | "/v1/account",
    reason: SessionEndReason,
  ): Promise<void> {
    this.isRevoking = true;
    try {
      await this.store.getState().account?.api.request("delete", path, {});
      await this.endSession(reason);
    } finally {
      this.isRevoking = false;
    }
  }

  private async openAccount(session: Session): Promise<void> {
    const account = new Account({
      services: this.services,
      session,
      publicApi: this.publicApi,
      onSessionRejected: () => {
        if (!this.isRevoking) void this.endSession("expired");
      },
    });
    await account.open();
    this.store.setState({ account, endReason: null });
  }
}
