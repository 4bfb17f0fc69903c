import { spacing, Text } from "@keepdear/design-system";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import type { CalendarDate } from "../../lib/calendarDate";
import { groupBy } from "../../lib/groupBy";
import { useFormatters } from "../../lib/useFormatters";
import { useServices } from "../../services/ServicesContext";
import { DayCell } from "./DayCell";
import { getMonthEnd, listWeeks } from "./months";
import type { Occurrence } from "./occurrences";

const SWIPE_START_DISTANCE = 16;
const SWIPE_DISTANCE = 48;

type MonthGridProps = {
  monthStart: CalendarDate;
  occurrences: readonly Occurrence[];
  selectedDate: CalendarDate | null;
  onPressDate(date: CalendarDate): void;
  onSwipe(monthOffset: 1 | -1): void;
};

export function MonthGrid({
  monthStart,
  occurrences,
  selectedDate,
  onPressDate,
  onSwipe,
}: MonthGridProps): ReactElement {
  const { formatDate } = useFormatters();
  const { firstWeekday } = useServices().locale.getSettings();
  const weeks = useMemo(() => listWeeks(monthStart, firstWeekday), [monthStart, firstWeekday]);
  const occurrencesByDate = groupBy(occurrences, ({ date }) => date);
  const monthEnd = getMonthEnd(monthStart);
  const swipe = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE],
    failOffsetY: [-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE],
    onDeactivate({ translationX }) {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
    },
  });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.grid}>
        <View aria-hidden style={[styles.week, styles.weekdays]}>
          {weeks[0]?.map((date) => (
            <Text
              key={date}
              variant="caption"
              tone="secondary"
              align="center"
              maxFontSizeMultiplier={1.4}
              style={styles.column}
            >
              {formatDate(date, "weekdayInitial")}
            </Text>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map((date) =>
              date < monthStart || date > monthEnd ? (
                <View key={date} style={styles.column} />
              ) : (
                <DayCell
                  key={date}
                  date={date}
                  occurrences={occurrencesByDate.get(date) ?? []}
                  isSelected={date === selectedDate}
                  onPress={() => onPressDate(date)}
                />
              ),
            )}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Reaching into the gutter keeps each day 44 pt wide on a 320 pt screen.
  grid: { marginHorizontal: -10, marginBottom: -spacing.md },
  week: { flexDirection: "row" },
  weekdays: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  column: { flex: 1 },
});
