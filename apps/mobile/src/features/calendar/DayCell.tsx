import {
  createThemedStyles,
  fonts,
  radii,
  Text,
  Touchable,
  useTheme,
} from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type CalendarDate, getDateParts } from "../../lib/calendarDate";
import { useFormatters } from "../../lib/useFormatters";
import { useToday } from "../../lib/useToday";
import { useReplica } from "../../sync/hooks";
import { listRowsBy } from "../../sync/selectors";
import { PersonAvatar } from "../people/PersonAvatar";
import { getEventHue } from "./EventMark";
import type { Occurrence } from "./occurrences";

const CIRCLE_SIZE = 40;
const FACE_SIZE = 32;
const MAX_DOT_COUNT = 3;
/** Two digits at this scale still fit in the circle. */
const MAX_FONT_SCALE = 1.4;

type DayCellProps = {
  date: CalendarDate;
  occurrences: readonly Occurrence[];
  isSelected: boolean;
  onPress(): void;
};

/** A day's number with a dot per date, or the face of a person whose date it is. */
export function DayCell({ date, occurrences, isSelected, onPress }: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const { colors, hues } = useTheme();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const isToday = date === useToday();
  const picturedPerson = useReplica(({ tables }) =>
    occurrences
      .map(({ event }) => tables.people.get(event.personId ?? ""))
      .find((person) => person && listRowsBy(tables.photos, "personId", person.id).length > 0),
  );
  const { day } = getDateParts(date);
  const label = [
    isToday && t("formats.today"),
    formatDate(date, "weekdayDayMonth"),
    ...occurrences.map(({ event }) => event.title),
  ];

  // The dots of a numbered day sit inside its circle, so that they never read as the next week's.
  const getDotColor = ({ event }: Occurrence): string =>
    isSelected ? colors.onAccent : hues[getEventHue(event)].foreground;

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(", ")}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        {picturedPerson ? (
          <PersonAvatar person={picturedPerson} size={FACE_SIZE} />
        ) : (
          <Text
            tone={isSelected ? "onAccent" : "default"}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={(isToday || isSelected) && styles.strongNumber}
          >
            {day}
          </Text>
        )}
      </View>
      <View
        style={[
          styles.marks,
          picturedPerson ? [styles.badge, isSelected && styles.selected] : styles.insetMarks,
        ]}
      >
        {picturedPerson && (
          <Text
            variant="micro"
            tone={isSelected ? "onAccent" : "default"}
            maxFontSizeMultiplier={1}
          >
            {day}
          </Text>
        )}
        {occurrences.slice(picturedPerson ? 1 : 0, MAX_DOT_COUNT).map((occurrence) => (
          <View
            key={occurrence.event.id}
            style={[styles.dot, { backgroundColor: getDotColor(occurrence) }]}
          />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { flex: 1, alignItems: "center" },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CIRCLE_SIZE / 2,
  },
  today: { borderWidth: 1.5, borderColor: colors.outline },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  strongNumber: { fontFamily: fonts.semibold },
  marks: { height: 12, flexDirection: "row", alignItems: "center", gap: 3 },
  // Overlaps the face, and takes the same 12 pt of the layout as the dots of other days.
  badge: {
    top: -9,
    height: 16,
    marginBottom: -4,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.raisedSurface,
  },
  insetMarks: { top: -13, gap: 2 },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
}));
