import type { Row } from "@keepdear/api";
import { EmptyView, ListPage, SegmentedTabs, Stack } from "@keepdear/design-system";
import { useLocalSearchParams } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackBar, goBack } from "../../components/BackBar";
import { MissingRowScreen } from "../../components/MissingRowScreen";
import { SyncBanner } from "../../components/SyncBanner";
import { usePullToRefresh, useRow } from "../../sync/hooks";
import { PreferenceGroups } from "../preferences/PreferenceGroups";
import { usePreferenceShareSheet } from "../preferences/PreferenceShareSheet";
import { useIsOwnRow } from "../sharing/visibility";
import { PersonHeading } from "./PersonHeading";
import { usePersonSheet } from "./PersonSheet";
import { usePersonMenu } from "./usePersonMenu";
import { usePersonTabs } from "./usePersonTabs";

const TAB_NAMES = ["preferences", "ideas", "promises", "dates"] as const;

export function PersonScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const person = useRow("people", id);
  return person && !person.isProfile ? <PersonPage person={person} /> : <MissingRowScreen />;
}

function PersonPage({ person }: { person: Row<"people"> }): ReactElement {
  const { t } = useTranslation();
  const isOwnPerson = useIsOwnRow(person);
  const openMenu = usePersonMenu(person, goBack);
  const openPersonSheet = usePersonSheet();
  const openShareSheet = usePreferenceShareSheet();
  const listTabs = usePersonTabs(person.id);
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>("preferences");
  const listTab = tabName === "preferences" ? undefined : listTabs[tabName];
  const hasRows = listTab?.sections.some(({ items }) => items.length > 0);

  return (
    <ListPage
      hasGradient
      bar={
        <BackBar
          scrolledTitle={person.name}
          actions={[
            isOwnPerson && {
              icon: Share,
              label: t("preferences.share.action"),
              onPress: () => openShareSheet(person),
            },
            {
              icon: Pencil,
              label: t("people.form.editTitle"),
              onPress: () => openPersonSheet({ person }),
            },
            { icon: Ellipsis, label: t("common.more"), onPress: openMenu },
          ]}
        />
      }
      banner={<SyncBanner />}
      addButton={hasRows ? listTab?.addAction : undefined}
      onRefresh={usePullToRefresh()}
      header={
        <Stack gap="sm">
          <PersonHeading person={person} />
          <SegmentedTabs
            label={t("people.tabs.label")}
            options={TAB_NAMES.map((value) => ({ value, label: t(`people.tabs.${value}`) }))}
            value={tabName}
            onChange={setTabName}
          />
        </Stack>
      }
      sections={listTab?.sections}
      getKey={(row) => String(row.key)}
      renderItem={(row) => row}
      empty={
        tabName === "preferences" ? (
          <PreferenceGroups personId={person.id} />
        ) : (
          <EmptyView
            icons={[listTabs[tabName].icon]}
            title={t(`people.${tabName}.emptyTitle`)}
            message={t(`people.${tabName}.emptyMessage`, { name: person.name })}
            actions={[listTabs[tabName].addAction]}
          />
        )
      }
    />
  );
}
