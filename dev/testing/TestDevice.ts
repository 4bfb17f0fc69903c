import type { ResourceName, Row } from "@keepdear/api";
import type { Account } from "@keepdear/mobile/src/session/Account";
import { SessionManager } from "@keepdear/mobile/src/session/SessionManager";
import type { Session } from "@keepdear/mobile/src/session/storedSession";
import { listRows } from "@keepdear/mobile/src/sync/selectors";
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from "../services/createFakeServices";

/** The app's session and sync engine on a fake phone, without screens. */
export class TestDevice {
  readonly services: FakeServices;
  sessions: SessionManager;

  constructor(options: FakeServicesOptions) {
    this.services = createFakeServices(options);
    this.sessions = new SessionManager(this.services);
  }

  get account(): Account {
    const { account } = this.sessions.store.getState();
    if (!account) throw new Error("TestDevice has no session");
    return account;
  }

  async signIn(session: Session): Promise<void> {
    await this.sessions.startSession(session);
    await this.syncNow();
  }

  /** The rows that the screens would show, oldest first. */
  listRows<Resource extends ResourceName>(resource: Resource): readonly Row<Resource>[] {
    return listRows(this.account.replica.getTables()[resource]);
  }

  syncNow(): Promise<void> {
    return this.account.syncLoop.requestSync();
  }

  /** Terminates the app and launches it again from device storage. */
  async restart(): Promise<void> {
    await this.sessions.dispose();
    this.sessions = new SessionManager(this.services);
    await this.sessions.restoreSession();
  }
}
