import type { BillingService } from "../billing";

/** No store is integrated, so there are no offers and the paywall says so. */
export const unavailableBilling: BillingService = {
  getOffers: async () => [],
  async purchase(id) {
    throw new Error(`Cannot purchase offer id ${id}: no store is configured`);
  },
  restore: async () => null,
  entitlement: async () => "none",
};
