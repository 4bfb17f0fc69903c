import type { Row } from "@keepdear/api";
import { ProgressBar, Stack, spacing, Text } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Meter } from "../../../components/Meter";
import { compareText, joinDetails } from "../../../lib/text";
import { useFormatters } from "../../../lib/useFormatters";
import { useTable } from "../../../sync/hooks";
import { PromiseRow } from "../../gifts/PromiseRow";
import { usePromiseSheet } from "../../gifts/PromiseSheet";
import type { DateEvent, Occurrence } from "../occurrences";
import { DetailSection } from "./DetailSection";
import { sumPricesByCurrency } from "./giftTotals";

type Promises = readonly Row<"promises">[];

/** The promises of one occurrence, ordered by person, against the date's budget. */
export function GiftsSection({
  event,
  date,
  promises,
}: Occurrence & { promises: Promises }): ReactElement {
  const { t } = useTranslation();
  const openPromiseSheet = usePromiseSheet();
  const people = useTable("people");
  const getName = ({ personId }: Row<"promises">): string => people.get(personId ?? "")?.name ?? "";
  const preset = { personId: event.personId, dateEventId: event.id, dueDate: date };
  return (
    <DetailSection
      label={t("calendar.detail.gifts")}
      addLabel={t("calendar.detail.addGift")}
      onAdd={() => openPromiseSheet({ preset })}
      emptyMessage={t("calendar.detail.noGifts")}
      summary={<GiftSummary event={event} promises={promises} />}
    >
      {[...promises]
        .sort((first, second) => compareText(getName(first), getName(second)))
        .map((promise) => (
          <PromiseRow
            key={promise.id}
            promise={promise}
            showsPerson={promise.personId !== event.personId}
            showsDueDate={promise.dueDate !== date}
          />
        ))}
    </DetailSection>
  );
}

function GiftSummary({
  event,
  promises,
}: {
  event: DateEvent;
  promises: Promises;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { budget, currency } = event;
  const hasBudget = budget !== null && currency !== null;
  if (!hasBudget && promises.length < 2) return null;

  const totals = sumPricesByCurrency(promises);
  const amounts = [...totals]
    .filter(([totalCurrency]) => !hasBudget || totalCurrency !== currency)
    .map(([totalCurrency, amount]) => formatMoney(amount, totalCurrency))
    .join(" + ");
  const boughtCount = promises.filter(({ bought, done }) => bought || done).length;
  return (
    <Stack gap="sm" style={{ paddingBottom: spacing.sm }}>
      {hasBudget && (
        <BudgetBar total={totals.get(currency) ?? 0} budget={budget} currency={currency} />
      )}
      {promises.length > 0 && (
        <Text variant="caption" tone="secondary">
          {joinDetails(
            t("calendar.detail.boughtCount", { boughtCount, giftCount: promises.length }),
            amounts &&
              t(hasBudget ? "calendar.detail.otherCurrencies" : "calendar.detail.total", {
                amounts,
              }),
          )}
        </Text>
      )}
    </Stack>
  );
}

type BudgetBarProps = { total: number; budget: number; currency: string };

function BudgetBar({ total, budget, currency }: BudgetBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isOver = total > budget;
  const amount = formatMoney(Math.abs(budget - total), currency);
  return (
    <Meter
      text={t("calendar.detail.totalOfBudget", {
        total: formatMoney(total, currency),
        budget: formatMoney(budget, currency),
      })}
      value={t(isOver ? "calendar.detail.budgetOver" : "calendar.detail.budgetLeft", { amount })}
      tone={isOver ? "danger" : undefined}
    >
      <ProgressBar
        label={t("calendar.detail.budgetLabel")}
        value={Math.min(total / Math.max(budget, 1), 1)}
        tone={isOver ? "danger" : "accent"}
      />
    </Meter>
  );
}
