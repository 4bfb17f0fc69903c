import {
  EmptyView,
  FixedPage,
  ListPage,
  SearchField,
  SegmentedTabs,
  Stack,
  sizes,
  spacing,
  TitleBar,
} from "@keepdear/design-system";
import { router } from "expo-router";
import BookUser from "lucide-react-native/icons/book-user";
import Cake from "lucide-react-native/icons/cake";
import Heart from "lucide-react-native/icons/heart";
import Search from "lucide-react-native/icons/search";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SyncBanner } from "../../components/SyncBanner";
import { matchesQuery } from "../../lib/text";
import { useIsFirstLoad, usePullToRefresh } from "../../sync/hooks";
import { ConnectionMap } from "../connection-map/ConnectionMap";
import { EmptyMap } from "../connection-map/EmptyMap";
import { PersonRow } from "./PersonRow";
import { usePersonSheet } from "./PersonSheet";
import { usePeople } from "./usePeople";

const VIEWS = ["list", "map"] as const;

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const people = usePeople();
  const openPersonSheet = usePersonSheet();
  const isFirstLoad = useIsFirstLoad();
  const refresh = usePullToRefresh();
  const [view, setView] = useState<(typeof VIEWS)[number]>("list");
  const [query, setQuery] = useState("");

  const hasPeople = people.length > 0;
  const addAction = { label: t("people.add"), onPress: () => openPersonSheet() };
  const importAction = {
    label: t("people.importContacts"),
    onPress: () => router.push("/people/import"),
  };
  const searchAction = { label: t("common.search"), onPress: () => router.push("/search") };
  const page = {
    isTabRoot: true,
    banner: <SyncBanner />,
    addButton: hasPeople ? addAction : undefined,
    bar: (
      <>
        <TitleBar
          title={t("people.title")}
          actions={[
            hasPeople && view === "map" && { ...searchAction, icon: Search },
            hasPeople && { ...importAction, icon: BookUser },
          ]}
        />
        <Stack style={styles.views}>
          <SegmentedTabs
            label={t("people.views.label")}
            options={VIEWS.map((value) => ({ value, label: t(`people.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </Stack>
      </>
    ),
  };

  if (view === "map" && hasPeople) {
    return (
      <FixedPage {...page}>
        <ConnectionMap people={people} />
      </FixedPage>
    );
  }

  function renderEmptyView(): ReactElement {
    if (hasPeople) return <EmptyView title={t("people.noMatch", { query: query.trim() })} />;
    if (view === "map") return <EmptyMap actions={[addAction, importAction]} />;
    return (
      <EmptyView
        icons={[Cake, Users, Heart]}
        title={t("people.emptyTitle")}
        message={t("people.emptyMessage")}
        actions={[addAction, importAction]}
      />
    );
  }

  return (
    <ListPage
      {...page}
      isLoading={isFirstLoad && !hasPeople}
      onRefresh={refresh}
      items={people.filter(({ name, relation }) =>
        matchesQuery(`${name} ${t(`people.relations.${relation}`)}`, query),
      )}
      getKey={({ id }) => id}
      renderItem={(person) => <PersonRow person={person} />}
      header={
        hasPeople && (
          <SearchField label={t("people.search")} value={query} onChangeText={setQuery} />
        )
      }
      empty={renderEmptyView()}
    />
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: sizes.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
