import type { Row } from "@keepdear/api";
import { ProgressBar } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Meter } from "../../components/Meter";
import { useFormatters } from "../../lib/useFormatters";
import { getOverspend, type Progress } from "./goalProgress";
import { useSpendingText } from "./useSpendingText";

export function TaskMeter({
  title,
  progress,
}: {
  title: string;
  progress: Progress;
}): ReactElement {
  const { t } = useTranslation();
  const { doneCount, taskCount, ratio, percent } = progress;
  return (
    <Meter
      text={t("goals.taskCount", { doneCount, count: taskCount })}
      value={t("goals.percent", { percent })}
    >
      <ProgressBar value={ratio} label={t("goals.progress", { title })} />
    </Meter>
  );
}

export function BudgetMeter({ goal }: { goal: Row<"goals"> }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const text = useSpendingText(goal);
  const { budget, spent, currency } = goal;
  if (text === null) return null;
  if (budget === null || currency === null) return <Meter text={text} />;

  const isOver = getOverspend(goal) > 0;
  const amount = formatMoney(Math.abs(budget - spent), currency);
  return (
    <Meter
      text={text}
      value={t(`goals.spending.${isOver ? "over" : "left"}`, { amount })}
      tone={isOver ? "danger" : undefined}
    >
      <ProgressBar
        value={Math.min(spent / Math.max(budget, 1), 1)}
        label={t("goals.spending.label")}
        tone={isOver ? "danger" : "success"}
      />
    </Meter>
  );
}
