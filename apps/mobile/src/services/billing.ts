export type Plan = "monthly" | "yearly" | "lifetime";

export type Offer = {
  id: string;
  plan: Plan;
  /** In the minor unit of `currency`. */
  price: number;
  currency: string;
};

/** The body of `POST /v1/couple/purchases`. Only the server decides whether it is valid. */
export type Purchase = { plan: Plan; receipt: string };

export type PurchaseResult = { status: "purchased"; purchase: Purchase } | { status: "cancelled" };

/** Every method rejects when the store fails. */
export type BillingService = {
  /** An empty list means that purchases are unavailable. */
  getOffers(): Promise<Offer[]>;
  purchase(id: string): Promise<PurchaseResult>;
  /** Returns the store account's most recent purchase. */
  restore(): Promise<Purchase | null>;
  /** The plan that the store account holds. The couple's entitlement comes from the server. */
  entitlement(): Promise<Plan | "none">;
};
