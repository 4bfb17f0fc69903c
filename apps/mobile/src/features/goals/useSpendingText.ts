import type { Row } from "@keepdear/api";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../lib/useFormatters";

/** "€1,320 of €1,200 spent", or null for a goal with neither a budget nor spending. */
export function useSpendingText({ budget, spent, currency }: Row<"goals">): string | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (currency === null || (budget === null && spent === 0)) return null;
  const spentText = formatMoney(spent, currency);
  if (budget === null) return t("goals.spending.withoutBudget", { spent: spentText });
  return t("goals.spending.ofBudget", { spent: spentText, budget: formatMoney(budget, currency) });
}
