import { PageHeading, Text, Touchable } from "@keepdear/design-system";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getDateParts } from "../../../lib/calendarDate";
import { joinDetails } from "../../../lib/text";
import { useFormatters } from "../../../lib/useFormatters";
import { useToday } from "../../../lib/useToday";
import { usePartner } from "../../../session/hooks";
import { useRow } from "../../../sync/hooks";
import { useSharedMark } from "../../sharing/visibility";
import { CountdownLine } from "../CountdownLine";
import { EventMark } from "../EventMark";
import type { Occurrence } from "../occurrences";
import { describeOccurrence } from "../occurrenceText";

const MARK_SIZE = 60;

export function DateHeading({ event, date }: Occurrence): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const partner = usePartner();
  const sharedMark = useSharedMark(event);
  const person = useRow("people", event.personId);
  const { title, ageDetail } = describeOccurrence({ event, date }, person);
  const isCurrentYear = getDateParts(date).year === getDateParts(today).year;
  const mark = <EventMark event={event} size={MARK_SIZE} />;

  const linkedMark = person && (
    <Touchable
      aria-label={t("calendar.detail.openPerson", { name: person.name })}
      onPress={() => router.push(`/people/${person.id}`)}
    >
      {mark}
    </Touchable>
  );
  const schedule = joinDetails(
    formatDate(date, isCurrentYear ? "weekdayDayMonth" : "full"),
    ageDetail ?? (event.repeatsYearly && t("calendar.detail.everyYear")),
    sharedMark ?? (partner && t("sharing.private")),
  );
  const note =
    date === today
      ? t(`calendar.detail.greetings.${event.type}`)
      : date > today && t("calendar.reminder", { count: event.reminderDays });

  return (
    <PageHeading
      overline={<CountdownLine date={date} size="large" mark={linkedMark ?? mark} />}
      title={title}
      subtitle={
        <>
          <Text tone="default">{schedule}</Text>
          {note && `\n${note}`}
        </>
      }
    />
  );
}
