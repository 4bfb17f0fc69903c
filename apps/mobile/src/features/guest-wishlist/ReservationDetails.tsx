import { Stack, Text } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { joinDetails } from "../../lib/text";
import { useFormatters } from "../../lib/useFormatters";
import type { Reservation } from "./GuestClient";

/** This phone's claim on one gift: its state, the split's pledgers, and the owner's changes. */
export function ReservationDetails(props: { reservations: Reservation[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const activeReservations = props.reservations.filter(({ status }) => status !== "cancelled");
  const reservation = activeReservations[0] ?? props.reservations[0];
  if (!reservation) return null;
  const { mode, status, item, currency, pledgers, ownerName } = reservation;
  const pledgedAmount = activeReservations.reduce((sum, { amount }) => sum + (amount ?? 0), 0);

  return (
    <Stack gap="xs">
      <Text variant="captionStrong" tone={status === "cancelled" ? "secondary" : "accent"}>
        {joinDetails(
          t(`guestWishlist.yours.${status === "cancelled" ? status : mode}`, {
            amount: formatMoney(pledgedAmount, currency),
          }),
          mode === "split" && status === "complete" && t("guestWishlist.yours.complete"),
        )}
      </Text>
      {pledgers
        .filter(({ isYou }) => !isYou)
        .map(({ guestName, amount, note }, index) => (
          <Text key={index} variant="caption" tone="secondary">
            {joinDetails(guestName, formatMoney(amount, currency), note)}
          </Text>
        ))}
      {item.state !== "unchanged" && (
        <Text variant="caption">
          {t(`guestWishlist.changes.${item.state}`, { name: ownerName })}
        </Text>
      )}
    </Stack>
  );
}
