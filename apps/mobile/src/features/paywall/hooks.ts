import { ApiError, isRefusal, NetworkError } from "@keepdear/api";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import { memoizeByInstance } from "../../lib/memoizeByInstance";
import type { Offer } from "../../services/billing";
import { useServices } from "../../services/ServicesContext";
import type { Account } from "../../session/Account";
import { useAccount } from "../../session/SessionContext";
import { Purchases } from "./Purchases";

const getPurchases = memoizeByInstance((account: Account) => new Purchases(account));

export function usePurchases(): Purchases {
  return getPurchases(useAccount());
}

/** Sends an unconfirmed receipt again, whichever screen is open. */
export function usePurchaseConfirmation(): void {
  const purchases = usePurchases();
  useEffect(() => purchases.watchAccount(), [purchases]);
}

export type Checkout = {
  activeAction: "buy" | "restore" | null;
  errorMessage: string | null;
  buyOffer(offer: Offer): void;
  restorePlan(): void;
};

export function useCheckout(): Checkout {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { api, profile, syncLoop } = useAccount();
  const purchases = usePurchases();

  async function buyOffer({ id }: Offer): Promise<void> {
    const result = await billing.purchase(id);
    if (result.status === "purchased") await purchases.confirmPurchase(result.purchase);
  }

  /** The server knows the account's plans from any store, and the store knows unsent receipts. */
  async function restorePlan(): Promise<void> {
    try {
      profile.setCouple(await api.request("post", "/v1/couple/purchases/restore", {}));
      void syncLoop.requestSync();
    } catch (error) {
      const purchase = isRefusal(error) && (await billing.restore());
      if (!purchase) throw error;
      await purchases.confirmPurchase(purchase);
    }
  }

  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (offer: Offer | null) => (offer ? buyOffer(offer) : restorePlan()),
  });
  const isServerError = error instanceof ApiError || error instanceof NetworkError;
  const action = variables ? "buy" : "restore";
  return {
    activeAction: isPending ? action : null,
    errorMessage: error && (isServerError ? getErrorMessage(error) : t("paywall.storeFailed")),
    buyOffer: mutate,
    restorePlan: () => mutate(null),
  };
}
