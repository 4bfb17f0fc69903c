import { spacing, useIsLargeText } from "@keepdear/design-system";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CalendarDate } from "../../lib/calendarDate";
import { useToday } from "../../lib/useToday";
import { Confetti } from "./Confetti";
import { DateCountdown } from "./DateCountdown";

type CountdownLineProps = { date: CalendarDate; size: "medium" | "large"; mark: ReactNode };

/** A leading countdown and a mark, with confetti between them on the day itself. */
export function CountdownLine({ date, size, mark }: CountdownLineProps): ReactElement {
  const isToday = date === useToday();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.line, isToday && styles.todayLine]}>
      <View style={styles.countdown}>
        <DateCountdown date={date} size={size} />
      </View>
      <View style={styles.gap}>{isToday && !isLargeText && <Confetti />}</View>
      {mark}
    </View>
  );
}

const styles = StyleSheet.create({
  // Where both do not fit, the mark moves above the countdown.
  line: { flexDirection: "row", flexWrap: "wrap-reverse", alignItems: "center", marginVertical: 2 },
  // A word has descenders, which a numeral's line leaves no room for.
  todayLine: { marginBottom: spacing.md },
  countdown: { maxWidth: "100%" },
  gap: { flexGrow: 1, alignSelf: "stretch", paddingHorizontal: spacing.xs },
});
