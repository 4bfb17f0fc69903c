import type { Row as StoredRow } from "@keepdear/api";
import { getHueForId, IconTile, ProgressBar, Row, Text } from "@keepdear/design-system";
import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../lib/useFormatters";
import { useRowsBy } from "../../sync/hooks";
import { getOverspend, getProgress } from "./goalProgress";
import { useGoalDetails } from "./useGoalDetails";

export function GoalRow({ goal }: { goal: StoredRow<"goals"> }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { doneCount, taskCount, ratio, percent } = getProgress(
    useRowsBy("tasks", "goalId", goal.id),
  );
  const isReached = ratio === 1;
  const details = useGoalDetails(goal, isReached);
  const overspend = formatPrice({ price: getOverspend(goal) || null, currency: goal.currency });
  return (
    <Row
      title={goal.title}
      subtitle={
        <>
          {details || t("goals.taskCount", { doneCount, count: taskCount })}
          {overspend && " · "}
          {overspend && (
            <Text variant="caption" tone="danger">
              {t("goals.spending.over", { amount: overspend })}
            </Text>
          )}
        </>
      }
      leading={<IconTile icon={isReached ? Trophy : Flag} hue={getHueForId(goal.id)} />}
      trailing={t("goals.percent", { percent })}
      onPress={() => router.push(`/goals/${goal.id}`)}
    >
      <ProgressBar value={ratio} label={t("goals.progress", { title: goal.title })} height={4} />
    </Row>
  );
}
