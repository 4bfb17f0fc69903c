import { EmptyView, ListPage, PageHeading } from "@keepdear/design-system";
import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackBar } from "../../../components/BackBar";
import { SyncBanner } from "../../../components/SyncBanner";
import { type Partner, useUser } from "../../../session/hooks";
import { useIsFirstLoad, usePullToRefresh } from "../../../sync/hooks";
import { TaskRow } from "../../tasks/TaskRow";
import { PartnerGate } from "../PartnerGate";
import { useAddSharedTask, useSharedTasks } from "./hooks";

export function SharedTasksScreen(): ReactElement {
  return <PartnerGate>{(partner) => <SharedTasksPage partner={partner} />}</PartnerGate>;
}

function SharedTasksPage({ partner }: { partner: Partner }): ReactElement {
  const { t } = useTranslation();
  const tasks = useSharedTasks();
  const addAction = { label: t("couple.tasks.add"), onPress: useAddSharedTask(partner.id) };
  const sections = [
    { key: "forUser", assigneeId: useUser().id },
    { key: "forPartner", assigneeId: partner.id },
    { key: "unassigned", assigneeId: null },
  ] as const;
  return (
    <ListPage
      bar={<BackBar scrolledTitle={t("couple.tasks.title")} />}
      banner={<SyncBanner />}
      header={<PageHeading title={t("couple.tasks.title")} subtitle={t("couple.tasks.subtitle")} />}
      sections={sections.map(({ key, assigneeId }) => ({
        key,
        label: t(`couple.tasks.${key}`, { name: partner.displayName }),
        items: tasks.filter((task) => task.assigneeId === assigneeId),
      }))}
      getKey={({ id }) => id}
      renderItem={(task) => <TaskRow task={task} showsParent />}
      addButton={tasks.length > 0 ? addAction : undefined}
      isLoading={useIsFirstLoad()}
      onRefresh={usePullToRefresh()}
      empty={
        <EmptyView
          icons={[ListChecks]}
          title={t("couple.tasks.emptyTitle")}
          message={t("couple.tasks.emptyMessage")}
          actions={[addAction]}
        />
      }
    />
  );
}
