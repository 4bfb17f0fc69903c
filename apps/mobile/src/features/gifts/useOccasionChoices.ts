import type { ChoiceOption } from "@keepdear/design-system";
import { useTranslation } from "react-i18next";
import { compareText } from "../../lib/text";
import { useToday } from "../../lib/useToday";
import { useRows } from "../../sync/hooks";
import { type Occasion, proposeOccasion } from "./occasions";

type OccasionChoices = {
  /** "No occasion", then every date by title. */
  options: ChoiceOption<string | null>[];
  proposeForPerson(personId: string | null): Occasion;
  proposeForEvent(dateEventId: string): Occasion;
};

export function useOccasionChoices(): OccasionChoices {
  const { t } = useTranslation();
  const today = useToday();
  const events = useRows("date-events");
  const eventOptions = events
    .map(({ id, title }) => ({ value: id, label: title }))
    .sort((first, second) => compareText(first.label, second.label));
  return {
    options: [{ value: null, label: t("gifts.promises.noOccasion") }, ...eventOptions],
    proposeForPerson: (personId) =>
      proposeOccasion(
        events.filter((event) => personId !== null && event.personId === personId),
        today,
      ),
    proposeForEvent: (dateEventId) =>
      proposeOccasion(
        events.filter(({ id }) => id === dateEventId),
        today,
      ),
  };
}
