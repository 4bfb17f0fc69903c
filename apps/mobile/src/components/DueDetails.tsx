import { Text } from "@keepdear/design-system";
import type { ReactElement } from "react";
import type { CalendarDate } from "../lib/calendarDate";
import { joinDetails } from "../lib/text";
import { useFormatters } from "../lib/useFormatters";
import { useToday } from "../lib/useToday";

type Details = Parameters<typeof joinDetails>;

type DueDetailsProps = { before?: Details; dueDate: CalendarDate | null; after?: Details };

/** A row's secondary line around a due date, which is red once it has passed. */
export function DueDetails({ before = [], dueDate, after = [] }: DueDetailsProps): ReactElement {
  const today = useToday();
  const { formatDueDate } = useFormatters();
  if (dueDate === null) return <>{joinDetails(...before, ...after)}</>;
  const [prefix, suffix] = [joinDetails(...before), joinDetails(...after)];
  return (
    <>
      {prefix && `${prefix} · `}
      <Text variant="caption" tone={dueDate < today ? "danger" : "secondary"}>
        {formatDueDate(dueDate)}
      </Text>
      {suffix && ` · ${suffix}`}
    </>
  );
}
