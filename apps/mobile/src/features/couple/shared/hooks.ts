import type { Row } from "@keepdear/api";
import { useMemo } from "react";
import { compareDueDates } from "../../../lib/calendarDate";
import { useToday } from "../../../lib/useToday";
import { useRows, useTable } from "../../../sync/hooks";
import { useDateEventSheet } from "../../calendar/DateEventSheet";
import { listUpcomingOccurrences, type Occurrence } from "../../calendar/occurrences";
import { useTaskSheet } from "../../tasks/TaskSheet";
import { useOpenTasks } from "../../tasks/useOpenTasks";

export function useSharedOccurrences(): Occurrence[] {
  const events = useRows("date-events");
  const today = useToday();
  return useMemo(() => {
    const sharedEvents = events.filter(({ visibility }) => visibility === "shared");
    return listUpcomingOccurrences(sharedEvents, today);
  }, [events, today]);
}

/** The open tasks that both partners see, earliest due first. A goal's task needs an assignee. */
export function useSharedTasks(): Row<"tasks">[] {
  const goals = useTable("goals");
  return useOpenTasks()
    .filter(({ goalId, assigneeId, visibility }) =>
      goalId ? assigneeId && goals.get(goalId)?.visibility === "shared" : visibility === "shared",
    )
    .sort((first, second) => compareDueDates(first.dueDate, second.dueDate));
}

export function useAddSharedDate(): () => void {
  const openDateEventSheet = useDateEventSheet();
  return () => openDateEventSheet({ visibility: "shared" });
}

export function useAddSharedTask(assigneeId: string): () => void {
  const openTaskSheet = useTaskSheet();
  return () => openTaskSheet({ preset: { assigneeId, visibility: "shared" } });
}
