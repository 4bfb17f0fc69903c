import type { Row } from "@keepdear/api";
import {
  Icon,
  PageHeading,
  Stack,
  sizes,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
} from "@keepdear/design-system";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useToday } from "../../lib/useToday";
import { useRowsBy } from "../../sync/hooks";
import { DateCountdown } from "../calendar/DateCountdown";
import { findPersonsNextOccurrence } from "../calendar/occurrences";
import { describeOccurrence } from "../calendar/occurrenceText";
import { ClosenessRating } from "./ClosenessRating";
import { PersonAvatar } from "./PersonAvatar";
import { usePersonSheet } from "./PersonSheet";
import { usePersonSummary } from "./usePersonSummary";

const AVATAR_SIZE = 72;
/** A longer name gets the full width, under the avatar. */
const MAX_INLINE_NAME_LENGTH = 26;

type PersonProps = { person: Row<"people"> };

export function PersonHeading({ person }: PersonProps): ReactElement {
  const { t } = useTranslation();
  const openPersonSheet = usePersonSheet();
  const isStacked = useIsLargeText() || person.name.length > MAX_INLINE_NAME_LENGTH;
  const avatar = (
    <Touchable
      aria-label={t("people.form.editLabel", { name: person.name })}
      style={isStacked && styles.stackedAvatar}
      onPress={() => openPersonSheet({ person })}
    >
      <PersonAvatar person={person} size={AVATAR_SIZE} />
    </Touchable>
  );
  return (
    <Stack>
      <PageHeading
        title={person.name}
        subtitle={usePersonSummary(person)}
        subtitleAccessory={<ClosenessRating level={person.closeness} />}
        leading={!isStacked && avatar}
        overline={isStacked && avatar}
      />
      <NextCountdown person={person} />
    </Stack>
  );
}

function NextCountdown({ person }: PersonProps): ReactElement | null {
  const events = useRowsBy("date-events", "personId", person.id);
  const occurrence = findPersonsNextOccurrence(events, person.id, useToday());
  if (!occurrence) return null;
  return (
    <Touchable
      onPress={() => router.push(`/dates/${occurrence.event.id}`)}
      style={styles.countdown}
    >
      <Text variant="bodyMedium" numberOfLines={2} style={styles.occasion}>
        {describeOccurrence(occurrence, person).title}
      </Text>
      <DateCountdown date={occurrence.date} />
      <Icon icon={ChevronRight} size={18} tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stackedAvatar: { alignSelf: "flex-start", marginBottom: spacing.sm },
  countdown: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  // The minimum width wraps the countdown under the title at large font scales.
  occasion: { flex: 1, minWidth: "50%" },
});
