import type { ChoiceOption } from "@keepdear/design-system";
import { useTranslation } from "react-i18next";
import { compareText } from "../../lib/text";
import { useRows } from "../../sync/hooks";

/** "No occasion", then every date by title. */
export function useOccasionOptions(): ChoiceOption<string | null>[] {
  const { t } = useTranslation();
  const eventOptions = useRows("date-events")
    .map(({ id, title }) => ({ value: id, label: title }))
    .sort((first, second) => compareText(first.label, second.label));
  return [{ value: null, label: t("gifts.promises.noOccasion") }, ...eventOptions];
}
