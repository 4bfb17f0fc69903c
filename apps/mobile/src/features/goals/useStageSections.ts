import type { Row } from "@keepdear/api";
import type { ListSection } from "@keepdear/design-system";
import { useTranslation } from "react-i18next";
import { useRowsBy } from "../../sync/hooks";
import { useTaskSheet } from "../tasks/TaskSheet";
import { getProgress } from "./goalProgress";
import { sortStages } from "./goalWrites";

export type StageItem =
  | { kind: "progress"; id: string; title: string; ratio: number }
  | { kind: "task"; id: string; task: Row<"tasks"> };

/** Per stage, a labelled progress bar and then its tasks. Tasks without a stage come last. */
export function useStageSections(goalId: string): ListSection<StageItem>[] {
  const { t } = useTranslation();
  const openTaskSheet = useTaskSheet();
  const stages = sortStages(useRowsBy("stages", "goalId", goalId));
  const tasks = useRowsBy("tasks", "goalId", goalId);
  const groups: { id: string | null; title: string }[] = [...stages];
  if (tasks.some(({ stageId }) => stageId === null)) {
    groups.push({
      id: null,
      title: t(stages.length > 0 ? "goals.stages.otherTasks" : "goals.stages.allTasks"),
    });
  }

  return groups.flatMap(({ id: stageId, title }): ListSection<StageItem>[] => {
    const stageTasks = tasks.filter((task) => task.stageId === stageId);
    const { doneCount, taskCount, ratio } = getProgress(stageTasks);
    const hasProgressBar = stageId !== null && taskCount > 0;
    return [
      {
        key: `${stageId}/header`,
        label: taskCount === 0 ? title : t("goals.stages.label", { title, doneCount, taskCount }),
        action: {
          label: t("goals.stages.addTask"),
          accessibilityLabel: t("goals.stages.addTaskTo", { title }),
          onPress: () => openTaskSheet({ preset: { goalId, stageId } }),
        },
        items: hasProgressBar ? [{ kind: "progress", id: stageId, title, ratio }] : [],
      },
      {
        key: `${stageId}/tasks`,
        items: stageTasks.map((task) => ({ kind: "task", id: task.id, task })),
      },
    ];
  });
}
