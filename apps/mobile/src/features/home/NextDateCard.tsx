import { Divider, HeroCard, Icon, Inline, spacing, Text } from "@keepdear/design-system";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Gift from "lucide-react-native/icons/gift";
import History from "lucide-react-native/icons/history";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { joinDetails } from "../../lib/text";
import { useFormatters } from "../../lib/useFormatters";
import { useToday } from "../../lib/useToday";
import { useReplica, useRow } from "../../sync/hooks";
import { CountdownLine } from "../calendar/CountdownLine";
import { EventMark } from "../calendar/EventMark";
import { getLastTime, listOccurrenceRecords, listOpenIdeas } from "../calendar/occurrenceRecords";
import type { Occurrence } from "../calendar/occurrences";
import { describeOccurrence } from "../calendar/occurrenceText";
import { useSharedMark } from "../sharing/visibility";

const MARK_SIZE = 56;

export function NextDateCard({ event, date }: Occurrence): ReactElement {
  const { formatDate } = useFormatters();
  const sharedMark = useSharedMark(event);
  const person = useRow("people", event.personId);
  const { title, ageDetail } = describeOccurrence({ event, date }, person);
  return (
    <HeroCard onPress={() => router.push(`/dates/${event.id}`)}>
      <CountdownLine
        date={date}
        size="medium"
        mark={<EventMark event={event} size={MARK_SIZE} />}
      />
      <Text variant="headline" numberOfLines={3}>
        {title}
      </Text>
      <Text variant="caption" style={styles.details}>
        {joinDetails(formatDate(date, "weekdayDayMonth"), ageDetail, sharedMark)}
      </Text>
      <Divider />
      <PreparationLine event={event} date={date} />
    </HeroCard>
  );
}

/** What happened last time, and how far this year's gift has come. */
function PreparationLine({ event, date }: Occurrence): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { lastTimeTitle, giftCount, ideaCount } = useReplica(({ tables }) => {
    const lastTime = getLastTime(tables, event, today);
    return {
      lastTimeTitle: (lastTime?.promises[0] ?? lastTime?.albums[0])?.title,
      giftCount: listOccurrenceRecords(tables, { event, date }, today).promises.length,
      ideaCount: listOpenIdeas(tables["gift-ideas"], event).length,
    };
  });
  const progress =
    giftCount > 0
      ? t("home.giftCount", { count: giftCount })
      : ideaCount > 0 && t("home.ideaCount", { count: ideaCount });

  return (
    <Inline gap="sm" style={styles.preparation}>
      <Icon icon={lastTimeTitle ? History : Gift} size={16} />
      <Inline isFlexible isWrapping justify="space-between" style={styles.preparationText}>
        <Text variant="label" numberOfLines={2} style={styles.lastTime}>
          {lastTimeTitle ? t("home.lastTime", { title: lastTimeTitle }) : t("home.noHistory")}
        </Text>
        {progress && <Text variant="labelStrong">{progress}</Text>}
      </Inline>
      <Icon icon={ChevronRight} size={18} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  details: { marginTop: 2, marginBottom: spacing.md },
  preparation: { marginTop: spacing.md },
  preparationText: { columnGap: spacing.md },
  lastTime: { flexShrink: 1 },
});
