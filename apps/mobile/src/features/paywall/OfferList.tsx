import { createThemedStyles, Icon, radii, spacing, Text, Touchable } from "@keepdear/design-system";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../lib/useFormatters";
import type { Offer } from "../../services/billing";

const MONTHS_PER_YEAR = 12;

type OfferListProps = {
  offers: readonly Offer[];
  selectedOffer: Offer;
  isDisabled: boolean;
  onSelect(offer: Offer): void;
};

export function OfferList(props: OfferListProps): ReactElement {
  const { offers, selectedOffer, isDisabled, onSelect } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t("paywall.plansLabel")} style={styles.list}>
      {offers.map((offer) => {
        const isSelected = offer === selectedOffer;
        const percent = getSavingPercent(offer, offers);
        return (
          <Touchable
            key={offer.id}
            role="radio"
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => onSelect(offer)}
            style={[styles.offer, isSelected && styles.selectedOffer]}
          >
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              tone={isSelected ? "accent" : "secondary"}
            />
            <View style={styles.content}>
              <View style={styles.description}>
                <Text variant="bodyStrong">{t(`paywall.plans.${offer.plan}.name`)}</Text>
                {percent > 0 ? (
                  <Text variant="captionStrong" tone="accent">
                    {t("paywall.saving", { percent })}
                  </Text>
                ) : (
                  <Text variant="caption" tone="secondary">
                    {t(`paywall.plans.${offer.plan}.detail`)}
                  </Text>
                )}
              </View>
              <Text variant="heading">{formatMoney(offer.price, offer.currency)}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** What a yearly `offer` saves over twelve monthly payments, rounded down. Otherwise 0. */
function getSavingPercent(offer: Offer, offers: readonly Offer[]): number {
  const monthly = offers.find(({ plan }) => plan === "monthly");
  if (offer.plan !== "yearly" || monthly?.currency !== offer.currency) return 0;
  return Math.floor(100 - (100 * offer.price) / (monthly.price * MONTHS_PER_YEAR));
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  offer: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedOffer: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  description: { flexGrow: 1, flexShrink: 1 },
}));
