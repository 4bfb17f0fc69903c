import { Inline, PageHeading, Stack, spacing, Text, Touchable } from "@keepdear/design-system";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getDateParts } from "../../../lib/calendarDate";
import { joinDetails } from "../../../lib/text";
import { useFormatters } from "../../../lib/useFormatters";
import { useToday } from "../../../lib/useToday";
import { usePartner } from "../../../session/hooks";
import { useRow } from "../../../sync/hooks";
import { useSharedMark } from "../../sharing";
import { Confetti } from "../Confetti";
import { DateCountdown } from "../DateCountdown";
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

  const overline = (
    <Inline gap="md" style={date === today && styles.todayLine}>
      {date === today && <Confetti />}
      <Stack isFlexible>
        <DateCountdown date={date} size="large" />
      </Stack>
      {person ? (
        <Touchable
          aria-label={t("calendar.detail.openPerson", { name: person.name })}
          onPress={() => router.push(`/people/${person.id}`)}
        >
          {mark}
        </Touchable>
      ) : (
        mark
      )}
    </Inline>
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
      overline={overline}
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

// A word has descenders, which a numeral's line leaves no room for.
const styles = StyleSheet.create({ todayLine: { marginBottom: spacing.md } });
