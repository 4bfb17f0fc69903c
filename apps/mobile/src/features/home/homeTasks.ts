import type { Row } from "@keepdear/api";
import { addDays, type CalendarDate, compareDates } from "../../lib/calendarDate";

const DAYS_PER_WEEK = 7;
/** Sorts after every real date. */
const NO_DUE_DATE = "9999-12-31";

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
  const getDueDate = (task: Task): CalendarDate => task.dueDate ?? NO_DUE_DATE;
  const sortedTasks = [...tasks].sort((first, second) =>
    compareDates(getDueDate(first), getDueDate(second)),
  );
  return {
    thisWeek: sortedTasks.filter((task) => getDueDate(task) <= weekEnd),
    later: sortedTasks.filter(
      (task) =>
        getDueDate(task) > weekEnd && (task.assigneeId || !(task.goalId || task.dateEventId)),
    ),
  };
}
