import type { Row } from "@keepdear/api";
import { EmptyView, ListPage, PageHeading, useSheet } from "@keepdear/design-system";
import Flag from "lucide-react-native/icons/flag";
import House from "lucide-react-native/icons/house";
import Plane from "lucide-react-native/icons/plane";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackBar } from "../../components/BackBar";
import { SyncBanner } from "../../components/SyncBanner";
import { compareDueDates } from "../../lib/calendarDate";
import { useIsFirstLoad, usePullToRefresh, useRows, useTable } from "../../sync/hooks";
import { listRowsBy } from "../../sync/selectors";
import { GoalRow } from "./GoalRow";
import { GoalSheet } from "./GoalSheet";
import { getProgress } from "./goalProgress";

export function GoalsScreen(): ReactElement {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const tasks = useTable("tasks");
  const goals = [...useRows("goals")].sort((first, second) =>
    compareDueDates(first.deadline, second.deadline),
  );
  const isReached = ({ id }: Row<"goals">): boolean =>
    getProgress(listRowsBy(tasks, "goalId", id)).ratio === 1;
  const addAction = { label: t("goals.add"), onPress: () => openSheet(() => <GoalSheet />) };

  return (
    <ListPage
      bar={<BackBar scrolledTitle={t("goals.title")} />}
      banner={<SyncBanner />}
      addButton={goals.length > 0 ? addAction : undefined}
      isLoading={useIsFirstLoad()}
      onRefresh={usePullToRefresh()}
      header={<PageHeading title={t("goals.title")} />}
      sections={[
        { key: "active", items: goals.filter((goal) => !isReached(goal)) },
        { key: "reached", label: t("goals.reached"), items: goals.filter(isReached) },
      ]}
      getKey={({ id }) => id}
      renderItem={(goal) => <GoalRow goal={goal} />}
      empty={
        <EmptyView
          icons={[Plane, Flag, House]}
          title={t("goals.emptyTitle")}
          message={t("goals.emptyMessage")}
          actions={[addAction]}
        />
      }
    />
  );
}
