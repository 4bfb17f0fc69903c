import { Text, useTheme } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type CalendarDate, countDaysBetween } from "../../lib/calendarDate";
import { useToday } from "../../lib/useToday";

/** "Expired" or "Expires in 12 days". Nest it in a `Text`, whose size it takes. */
export function ExpiryWarning({ expiry }: { expiry: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const { hues } = useTheme();
  const dayCount = countDaysBetween(useToday(), expiry);
  if (dayCount < 0) return <Text tone="danger">{t("vault.expiry.expired")}</Text>;
  return (
    <Text style={{ color: hues.amber.foreground }}>
      {dayCount === 0 ? t("vault.expiry.today") : t("vault.expiry.expiring", { count: dayCount })}
    </Text>
  );
}
