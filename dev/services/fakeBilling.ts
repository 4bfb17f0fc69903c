import type { BillingService, Offer, Purchase } from "@keepdear/mobile/src/services/billing";
import type { RandomService } from "@keepdear/mobile/src/services/random";

/** `cancel` affects `purchase` only, and `fail` affects `purchase` and `restore`. */
export type BillingOutcome = "succeed" | "fail" | "cancel";

export type FakeBilling = BillingService & {
  setOutcome(outcome: BillingOutcome): void;
  /** Delays every call to the store. */
  setDelay(delayMs: number): void;
};

const OFFERS: Offer[] = [
  { id: "monthly", plan: "monthly", price: 399, currency: "EUR" },
  { id: "yearly", plan: "yearly", price: 2999, currency: "EUR" },
  { id: "lifetime", plan: "lifetime", price: 7999, currency: "EUR" },
];

export function createFakeBilling(random: RandomService): FakeBilling {
  let outcome: BillingOutcome = "succeed";
  let delayMs = 0;
  let lastPurchase: Purchase | null = null;

  async function waitForStore(): Promise<void> {
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
  }

  async function startTransaction(): Promise<void> {
    await waitForStore();
    if (outcome === "fail") throw new Error("Store transaction failed: outcome is set to fail");
  }

  return {
    async getOffers() {
      await waitForStore();
      return OFFERS;
    },
    async purchase(id) {
      const plan = OFFERS.find((offer) => offer.id === id)?.plan;
      if (!plan) throw new Error(`Unknown offer id: ${id}`);
      await startTransaction();
      if (outcome === "cancel") return { status: "cancelled" };
      lastPurchase = { plan, receipt: `dev-receipt:${plan}:${random.createUuid()}` };
      return { status: "purchased", purchase: lastPurchase };
    },
    async restore() {
      await startTransaction();
      return lastPurchase;
    },
    async entitlement() {
      await waitForStore();
      return lastPurchase?.plan ?? "none";
    },
    setOutcome(value) {
      outcome = value;
    },
    setDelay(value) {
      delayMs = value;
    },
  };
}
