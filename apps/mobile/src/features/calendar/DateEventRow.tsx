import { Row } from "@keepdear/design-system";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { CalendarDate } from "../../lib/calendarDate";
import { joinDetails } from "../../lib/text";
import { useFormatters } from "../../lib/useFormatters";
import { useToday } from "../../lib/useToday";
import { useRow } from "../../sync/hooks";
import { useSharedMark } from "../sharing/visibility";
import { DateCountdown } from "./DateCountdown";
import { useDateEventSheet } from "./DateEventSheet";
import { EventMark } from "./EventMark";
import { type DateEvent, getCurrentOccurrence } from "./occurrences";
import { describeOccurrence } from "./occurrenceText";

type DateEventRowProps = {
  event: DateEvent;
  /** The occurrence to show. The default is the next one. */
  date?: CalendarDate;
  /** False under a heading that names the day, where the type and the reminder show instead. */
  showsDate?: boolean;
  /** False on a person's own page, where the type's tile replaces their avatar. */
  showsPerson?: boolean;
};

/** A press opens the date, and a long press its form. */
export const DateEventRow = memo(function DateEventRow(props: DateEventRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { event, date = getCurrentOccurrence(event, today), showsDate = true } = props;
  const openDateEventSheet = useDateEventSheet();
  const sharedMark = useSharedMark(event);
  const person = useRow("people", event.personId);
  const { title, ageDetail } = describeOccurrence({ event, date }, person);
  const isPast = date < today;
  const typeName = event.type !== "other" && t(`calendar.types.${event.type}`);
  const details = showsDate
    ? [formatDate(date), ageDetail ?? (event.type === "tradition" && typeName)]
    : [ageDetail ?? typeName, !isPast && t("calendar.reminder", { count: event.reminderDays })];

  return (
    <Row
      title={title}
      titleTone={isPast ? "secondary" : undefined}
      subtitle={joinDetails(...details, sharedMark)}
      leading={<EventMark event={event} showsPerson={props.showsPerson} />}
      trailing={!isPast && <DateCountdown date={date} />}
      onPress={() => router.push(`/dates/${event.id}`)}
      onLongPress={() => openDateEventSheet({ event })}
    />
  );
});
