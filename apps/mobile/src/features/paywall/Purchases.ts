import { isRefusal, RetryTimer } from "@keepdear/api";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Purchase } from "../../services/billing";
import type { Unsubscribe } from "../../services/subscription";
import type { Account } from "../../session/Account";

/** Outside the cache, so that a receipt survives sign-out. */
const STORAGE_KEY = "purchases";

const stateSchema = z.object({
  /** Granted by the store, and neither accepted nor refused by the server. */
  unconfirmedPurchase: z
    .object({ plan: z.enum(["monthly", "yearly", "lifetime"]), receipt: z.string() })
    .nullable(),
  /** The last couple that was seen with a plan. The server reports an expired plan as none. */
  paidCoupleId: z.string().nullable(),
});

type PurchasesState = z.infer<typeof stateSchema>;

/** Delivers the store's receipts to the server, retrying across launches until it answers. */
export class Purchases {
  readonly store = createStore<PurchasesState>(() => ({
    unconfirmedPurchase: null,
    paidCoupleId: null,
  }));
  private readonly account: Account;
  private readonly retryTimer = new RetryTimer();
  private isWatching = false;

  constructor(account: Account) {
    this.account = account;
  }

  watchAccount(): Unsubscribe {
    const { storage, profile, realtime } = this.account;
    this.isWatching = true;
    const loading = storage.readValue(STORAGE_KEY, stateSchema).then((state) => {
      if (state) this.store.setState(state);
    });
    const reconcile = (): void => void loading.then(() => this.reconcileWithCouple());
    const subscriptions = [
      profile.store.subscribe(reconcile),
      realtime.subscribe(({ type }) => type === "auth:ok" && reconcile()),
    ];
    reconcile();
    return () => {
      this.isWatching = false;
      this.retryTimer.reset();
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }

  /** Stores `purchase` and sends it. Rejects only if the server refuses the receipt for good. */
  async confirmPurchase(purchase: Purchase): Promise<void> {
    const { api, profile, storage, syncLoop } = this.account;
    this.saveState({ unconfirmedPurchase: purchase });
    await storage.flush();
    try {
      const couple = await api.request("post", "/v1/couple/purchases", { body: purchase });
      this.retryTimer.reset();
      this.saveState({ unconfirmedPurchase: null });
      profile.setCouple(couple);
      void syncLoop.requestSync();
    } catch (error) {
      if (!isRefusal(error)) {
        if (this.isWatching) this.retryTimer.scheduleRetry(() => this.reconcileWithCouple());
      } else if (error.code !== "not_linked") {
        this.saveState({ unconfirmedPurchase: null });
        throw error;
      }
    }
  }

  private reconcileWithCouple(): void {
    const { couple } = this.account.profile.store.getState();
    const { unconfirmedPurchase, paidCoupleId } = this.store.getState();
    if (!this.isWatching || !couple?.partner) return;
    if (couple.entitlement !== "none" && couple.id !== paidCoupleId) {
      this.saveState({ paidCoupleId: couple.id });
    }
    // After a refusal the paywall offers the plans again, and restoring shows the reason.
    if (unconfirmedPurchase) this.confirmPurchase(unconfirmedPurchase).catch(() => {});
  }

  private saveState(changes: Partial<PurchasesState>): void {
    this.store.setState(changes);
    this.account.storage.writeValue(STORAGE_KEY, this.store.getState());
  }
}
