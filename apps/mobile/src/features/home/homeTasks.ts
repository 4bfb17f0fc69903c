import type { Row } from "@keepdear/api";
import { addDays, type CalendarDate, compareDueDates, DAYS_PER_WEEK } from "../../lib/calendarDate";

type Task = Row<"tasks">;

type HomeTasks = {
  /** Overdue, or due within 7 days. */
  thisWeek: Task[];
  /** The other tasks that are assigned, or that no goal or date lists. */
  later: Task[];
};

/** Splits `tasks` into the sections of Home, soonest first. */
export function groupHomeTasks(tasks: readonly Task[], today: CalendarDate): HomeTasks {
  const weekEnd = addDays(today, DAYS_PER_WEEK);
  const isDueThisWeek = ({ dueDate }: Task): boolean => dueDate !== null && dueDate <= weekEnd;
  const sortedTasks = [...tasks].sort((first, second) =>
    compareDueDates(first.dueDate, second.dueDate),
  );
  return {
    thisWeek: sortedTasks.filter(isDueThisWeek),
    later: sortedTasks.filter(
      (task) => !isDueThisWeek(task) && (task.assigneeId || !(task.goalId || task.dateEventId)),
    ),
  };
}
