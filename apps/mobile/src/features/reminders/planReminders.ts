import type { Row } from "@keepdear/api";
import { i18n } from "../../i18n/i18n";
import {
  addDays,
  addMonths,
  type CalendarDate,
  compareDates,
  formatCalendarDate,
  getDateInTimeZone,
} from "../../lib/calendarDate";
import {
  MAX_SCHEDULED_REMINDERS,
  type Reminder,
  type ScheduledReminder,
} from "../../services/push";
import { listRows } from "../../sync/selectors";
import type { Tables } from "../../sync/tables";
import { listOccurrencesBetween, MAX_REMINDER_DAYS } from "../calendar/occurrences";
import { describeOccurrence } from "../calendar/occurrenceText";
import { getReminderInstant } from "./reminderTime";

/**
 * The planned period widens through these until the device is full, so a large calendar is not
 * expanded for years on every edit, and a small one still reminds if the app stays closed.
 */
const HORIZONS_IN_MONTHS = [2, 12, 60];

export const REMINDER_RESOURCES = ["date-events", "people", "promises", "tasks"] as const;

type PlanInput = {
  tables: Pick<Tables, (typeof REMINDER_RESOURCES)[number]>;
  userId: string;
  now: Date;
  timeZone: string;
  locale: string;
};

type Period = { start: CalendarDate; end: CalendarDate };

/** `describe` is deferred, because most candidates do not fit and formatting is slow. */
type Candidate = { rowId: string; date: CalendarDate; describe(): Omit<Reminder, "id"> };

/** The earliest future reminders that the device can hold, soonest first. */
export function planReminders(input: PlanInput): ScheduledReminder[] {
  const { now, timeZone } = input;
  const today = getDateInTimeZone(now, timeZone);
  const firstDate = getReminderInstant(today, timeZone) > now ? today : addDays(today, 1);
  let candidates: Candidate[] = [];
  for (const monthCount of HORIZONS_IN_MONTHS) {
    candidates = listCandidates(input, { start: firstDate, end: addMonths(firstDate, monthCount) });
    if (candidates.length > MAX_SCHEDULED_REMINDERS) break;
  }

  return candidates.slice(0, MAX_SCHEDULED_REMINDERS).map(({ rowId, date, describe }, index) => {
    const { title, body, path } = describe();
    const isLastToFit = index === MAX_SCHEDULED_REMINDERS - 1 && index < candidates.length - 1;
    return {
      id: `${rowId}/${date}`,
      title,
      body: isLastToFit ? i18n.t("reminders.lastScheduled", { body }) : body,
      path,
      at: getReminderInstant(date, timeZone),
    };
  });
}

function listCandidates(input: PlanInput, period: Period): Candidate[] {
  return [
    ...listEventCandidates(input, period),
    ...listPromiseCandidates(input),
    ...listTaskCandidates(input),
  ]
    .filter(({ date }) => date >= period.start && date <= period.end)
    .sort((first, second) => compareDates(first.date, second.date));
}

function listEventCandidates({ tables, locale }: PlanInput, { start, end }: Period): Candidate[] {
  const events = listRows(tables["date-events"]);
  const lastDate = addDays(end, MAX_REMINDER_DAYS);
  return listOccurrencesBetween(events, start, lastDate).flatMap(({ event, date }) =>
    [...new Set([event.reminderDays, 0])].map((leadDays) => ({
      rowId: event.id,
      date: addDays(date, -leadDays),
      describe: () => ({
        title: describeOccurrence({ event, date }, tables.people.get(event.personId ?? "")).title,
        body:
          leadDays === 0
            ? i18n.t("reminders.today")
            : i18n.t("reminders.early", {
                count: leadDays,
                date: formatCalendarDate(date, "weekdayDayMonth", locale),
              }),
        path: `/dates/${event.id}`,
      }),
    })),
  );
}

function listPromiseCandidates({ tables, userId }: PlanInput): Candidate[] {
  return listRows(tables.promises)
    .filter(({ done }) => !done)
    .map(({ id, ownerId, title, dueDate, personId, dateEventId }) => ({
      rowId: id,
      date: dueDate,
      describe() {
        const path = dateEventId ? `/dates/${dateEventId}` : "/promises";
        if (ownerId !== userId) return { title, body: i18n.t("reminders.task"), path };
        const name = tables.people.get(personId ?? "")?.name;
        const body = name
          ? i18n.t("reminders.promiseToPerson", { name })
          : i18n.t("reminders.promise");
        return { title, body, path };
      },
    }));
}

function listTaskCandidates({ tables, userId }: PlanInput): Candidate[] {
  return listRows(tables.tasks).flatMap((task) => {
    // Outside a couple no task has an assignee, so an unassigned one counts as its owner's.
    const isUsersTask = (task.assigneeId ?? task.ownerId) === userId;
    if (task.done || task.dueDate === null || !isUsersTask) return [];
    const describe: Candidate["describe"] = () => ({
      title: task.title,
      body: i18n.t("reminders.task"),
      path: getTaskPath(task),
    });
    return [{ rowId: task.id, date: task.dueDate, describe }];
  });
}

function getTaskPath({ goalId, dateEventId }: Row<"tasks">): string {
  if (goalId) return `/goals/${goalId}`;
  return dateEventId ? `/dates/${dateEventId}` : "/";
}
