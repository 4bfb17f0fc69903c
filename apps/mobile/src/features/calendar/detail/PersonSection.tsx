import type { Row as StoredRow } from "@keepdear/api";
import { Chip, ChipGroup, SectionLabel } from "@keepdear/design-system";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRowsBy } from "../../../sync/hooks";

const MAX_LIKE_COUNT = 8;

/** What helps to choose a gift: all allergies and the latest likes. Renders nothing without any. */
export function PersonSection({ person }: { person: StoredRow<"people"> }): ReactElement | null {
  const { t } = useTranslation();
  const preferences = useRowsBy("preferences", "personId", person.id);
  const allergies = preferences.filter(({ kind }) => kind === "allergy");
  const likes = preferences.filter(({ kind }) => kind === "like").slice(-MAX_LIKE_COUNT);
  if (allergies.length + likes.length === 0) return null;
  return (
    <>
      <SectionLabel
        label={t("calendar.detail.about", { name: person.name })}
        action={{ label: t("common.seeAll"), onPress: () => router.push(`/people/${person.id}`) }}
      />
      <ChipGroup>
        {allergies.map(({ id, label }) => (
          <Chip key={id} tone="danger" label={t("calendar.detail.allergy", { label })} />
        ))}
        {likes.map(({ id, label }) => (
          <Chip key={id} label={label} />
        ))}
      </ChipGroup>
    </>
  );
}
