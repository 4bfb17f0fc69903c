import { addPurchase } from "../couples";
import { describeCouple } from "../describeCouple";
import { throwError } from "../errors";
import { defineRoute } from "../router";
import { requireUser } from "../sessions";
import type { Purchase, ServerState } from "../state";

/** Moves the valid `purchases` to the user's couple. A lifetime plan ends with its own couple. */
function restorePurchases(state: ServerState, userId: string, purchases: Purchase[]): number {
  const coupleId = (state.findCouple(userId) ?? throwError(409, "not_linked")).id;
  const validPurchases = purchases.filter(
    (purchase) =>
      purchase.expiresAt > state.getTime() &&
      (purchase.plan !== "lifetime" || purchase.coupleId === coupleId),
  );
  for (const purchase of validPurchases) purchase.coupleId = coupleId;
  state.notifyMembers(userId);
  return validPurchases.length;
}

export const purchaseRoutes = [
  defineRoute("post", "/v1/couple/purchases", (request) => {
    const { state, body } = request;
    const userId = requireUser(request).id;
    if (!state.arePurchasesAvailable) throwError(503, "purchases_unavailable");
    if (!body.receipt.startsWith(`dev-receipt:${body.plan}:`)) throwError(422, "invalid_receipt");

    const purchase = state.purchases.get(body.receipt);
    if (!purchase) {
      addPurchase(state, userId, body.plan, body.receipt);
    } else if (purchase.payerId !== userId && purchase.coupleId !== state.findCouple(userId)?.id) {
      throwError(409, "receipt_used");
    } else if (restorePurchases(state, userId, [purchase]) === 0) {
      throwError(409, "purchase_expired");
    }
    return describeCouple(state, userId);
  }),

  defineRoute("post", "/v1/couple/purchases/restore", (request) => {
    const { state } = request;
    const userId = requireUser(request).id;
    restorePurchases(
      state,
      userId,
      [...state.purchases.values()].filter(({ payerId }) => payerId === userId),
    );
    if (!state.findPurchase(userId)) throwError(409, "nothing_to_restore");
    return describeCouple(state, userId);
  }),
];
