import type { Row } from "@keepdear/api";
import { PageHeading, Stack, Touchable, useSheet } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRowsBy } from "../../sync/hooks";
import { BudgetMeter, TaskMeter } from "./GoalMeters";
import { getProgress } from "./goalProgress";
import { SpendingSheet } from "./SpendingSheet";
import { useGoalDetails } from "./useGoalDetails";
import { useSpendingText } from "./useSpendingText";

const METER_HIT_SLOP = 8;

export function GoalHeader({ goal }: { goal: Row<"goals"> }): ReactElement {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const progress = getProgress(useRowsBy("tasks", "goalId", goal.id));
  const details = useGoalDetails(goal, progress.ratio === 1);
  const hasSpending = useSpendingText(goal) !== null;
  return (
    <Stack gap="lg">
      <PageHeading title={goal.title} subtitle={details} />
      <TaskMeter title={goal.title} progress={progress} />
      {hasSpending && (
        <Touchable
          accessibilityHint={t("goals.spending.record")}
          hitSlop={METER_HIT_SLOP}
          onPress={() => openSheet(() => <SpendingSheet goal={goal} />)}
        >
          <BudgetMeter goal={goal} />
        </Touchable>
      )}
    </Stack>
  );
}
