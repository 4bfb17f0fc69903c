import { SectionLabel, Stack, Text } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRowsBy } from "../../sync/hooks";
import { PreferenceItems } from "./PreferenceItems";
import { usePreferenceSheet } from "./PreferenceSheet";
import { PREFERENCE_KINDS, type Preference, type PreferenceKind } from "./preference";

type PreferenceGroup = { kind: PreferenceKind; preferences: Preference[] };

/** Every group of the person `personId`, each with its add control. That row must exist. */
export function PreferenceGroups({ personId }: { personId: string }): ReactElement {
  const { t } = useTranslation();
  const openPreferenceSheet = usePreferenceSheet();
  const groups = groupByKind(useRowsBy("preferences", "personId", personId));
  return (
    <Stack>
      {groups.map(({ kind, preferences }) => (
        <Stack key={kind}>
          <SectionLabel
            label={t(`preferences.kinds.${kind}.group`)}
            action={{
              label: t("common.add"),
              accessibilityLabel: t(`preferences.kinds.${kind}.add`),
              onPress: () => openPreferenceSheet({ personId, kind }),
            }}
          />
          {preferences.length === 0 && (
            <Text variant="caption" tone="secondary">
              {t(`preferences.kinds.${kind}.hint`)}
            </Text>
          )}
          <PreferenceItems
            kind={kind}
            preferences={preferences}
            onEdit={(preference) => openPreferenceSheet({ personId, kind, preference })}
          />
        </Stack>
      ))}
    </Stack>
  );
}

/** Leaves out the groups that are empty. */
export function ReadOnlyPreferenceGroups(props: {
  preferences: readonly Preference[];
}): ReactElement {
  const { t } = useTranslation();
  const groups = groupByKind(props.preferences).filter(({ preferences }) => preferences.length > 0);
  return (
    <Stack>
      {groups.map((group) => (
        <Stack key={group.kind}>
          <SectionLabel label={t(`preferences.kinds.${group.kind}.group`)} />
          <PreferenceItems {...group} />
        </Stack>
      ))}
    </Stack>
  );
}

function groupByKind(preferences: readonly Preference[]): PreferenceGroup[] {
  return PREFERENCE_KINDS.map((kind) => ({
    kind,
    preferences: preferences.filter((preference) => preference.kind === kind),
  }));
}
