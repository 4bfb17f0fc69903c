import type { Row } from "@keepdear/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  FormMoneyField,
  FormSegmentedField,
  FormSheet,
  moneySchema,
  useMoneyInput,
  useSchemaForm,
} from "../../forms";
import { useRow, useWriter } from "../../sync/hooks";
import { useSpendingText } from "./useSpendingText";

const MODES = ["add", "total"] as const;

const schema = z.object({ mode: z.enum(MODES), money: moneySchema });

export function SpendingSheet({ goal: openedGoal }: { goal: Row<"goals"> }): ReactElement {
  const { t } = useTranslation();
  const writer = useWriter();
  // An expense adds to the latest total, which the partner can change while the sheet is open.
  const goal = useRow("goals", openedGoal.id) ?? openedGoal;
  const form = useSchemaForm(schema, {
    mode: "add",
    money: {
      ...useMoneyInput(null, goal.currency),
      isCurrencyFixed: goal.budget !== null || goal.spent > 0,
    },
  });

  function saveSpending({ mode, money }: z.output<typeof schema>): void {
    const spent = money.amount + (mode === "add" ? goal.spent : 0);
    writer.updateRow("goals", goal.id, { spent, currency: money.currency });
  }

  return (
    <FormSheet
      form={form}
      title={t("goals.spending.record")}
      subtitle={useSpendingText(goal) ?? undefined}
      onSubmit={saveSpending}
    >
      <FormMoneyField
        control={form.control}
        name="money"
        label={t("goals.spending.amount")}
        autoFocus
      />
      {goal.spent > 0 && (
        <FormSegmentedField
          control={form.control}
          name="mode"
          label={t("goals.spending.mode")}
          options={MODES.map((value) => ({ value, label: t(`goals.spending.modes.${value}`) }))}
        />
      )}
    </FormSheet>
  );
}
