import { Banner, Button, ScrollPage, SkeletonRows, Stack, Text } from "@keepdear/design-system";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useFormatters } from "../../lib/useFormatters";
import type { Offer, Plan } from "../../services/billing";
import { useServices } from "../../services/ServicesContext";
import { type Partner, useIsOnline } from "../../session/hooks";
import type { Couple } from "../../session/Profile";
import { usePullToRefresh } from "../../sync/hooks";
import { BenefitList } from "../couple/BenefitList";
import { CoupleBar } from "../couple/CoupleBar";
import { CoupleHeading } from "../couple/CoupleHeading";
import { type Checkout, useCheckout, usePurchases } from "./hooks";
import { OfferList } from "./OfferList";

type PaywallProps = { couple: Couple; partner: Partner };

export function Paywall({ couple, partner }: PaywallProps): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const checkout = useCheckout();
  const { unconfirmedPurchase, paidCoupleId } = useStore(usePurchases().store);
  const [selectedPlan, setSelectedPlan] = useState<Plan>("yearly");
  const offersQuery = useQuery({
    queryKey: ["offers", couple.purchasesAvailable],
    queryFn: () => (couple.purchasesAvailable ? billing.getOffers() : []),
  });
  const { data: storePlan = "none" } = useQuery({
    queryKey: ["store-entitlement"],
    queryFn: () => billing.entitlement(),
  });

  const offers = offersQuery.data;
  const selectedOffer = offers?.find(({ plan }) => plan === selectedPlan) ?? offers?.[0];
  const hasExpired = paidCoupleId === couple.id;
  const variant = hasExpired ? "expired" : "new";
  const isUnconfirmed = unconfirmedPurchase !== null && checkout.activeAction === null;
  const isBlocked = !isOnline || isUnconfirmed;
  const name = partner.displayName;

  return (
    <ScrollPage
      hasGradient
      gap="lg"
      bar={<CoupleBar partner={partner} />}
      banner={!isOnline && <Banner isFullWidth kind="offline" message={t("paywall.offline")} />}
      onRefresh={usePullToRefresh()}
      footer={
        <>
          {isUnconfirmed && <Banner message={t("paywall.unconfirmed")} />}
          {checkout.errorMessage && <Banner kind="error" message={checkout.errorMessage} />}
          {selectedOffer && !isUnconfirmed && (
            <BuyButton offer={selectedOffer} checkout={checkout} isBlocked={isBlocked} />
          )}
        </>
      }
    >
      <CoupleHeading
        partner={partner}
        title={t(`paywall.${variant}.title`, { name })}
        message={t(`paywall.${variant}.message`)}
      />
      <BenefitList />
      {offers && selectedOffer && (
        <OfferList
          offers={offers}
          selectedOffer={selectedOffer}
          isDisabled={isUnconfirmed || checkout.activeAction !== null}
          onSelect={({ plan }) => setSelectedPlan(plan)}
        />
      )}
      {offers?.length === 0 && <Banner message={t("paywall.unavailable")} />}
      {offersQuery.isPending && <SkeletonRows rowCount={3} />}
      {offersQuery.isLoadingError && (
        <Banner
          kind="error"
          message={t("paywall.offersFailed")}
          action={{ label: t("common.retry"), onPress: () => offersQuery.refetch() }}
        />
      )}
      <Stack>
        {storePlan !== "none" && !hasExpired && !unconfirmedPurchase && (
          <Banner message={t("paywall.storeHasPlan")} />
        )}
        {selectedOffer && (
          <Text variant="caption" tone="secondary" align="center">
            {t(`paywall.plans.${selectedOffer.plan}.terms`)}
          </Text>
        )}
        <Button
          variant="text"
          label={t("paywall.restore")}
          isLoading={checkout.activeAction === "restore"}
          isDisabled={isBlocked || checkout.activeAction === "buy"}
          onPress={checkout.restorePlan}
        />
      </Stack>
    </ScrollPage>
  );
}

type BuyButtonProps = { offer: Offer; checkout: Checkout; isBlocked: boolean };

function BuyButton({ offer, checkout, isBlocked }: BuyButtonProps): ReactElement {
  const { t } = useTranslation();
  const price = useFormatters().formatMoney(offer.price, offer.currency);
  return (
    <Button
      label={t(`paywall.plans.${offer.plan}.buy`, { price })}
      isLoading={checkout.activeAction === "buy"}
      isDisabled={isBlocked || checkout.activeAction === "restore"}
      onPress={() => checkout.buyOffer(offer)}
    />
  );
}
