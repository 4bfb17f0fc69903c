import { EmptyView, ListPage, SearchField, Stack, spacing } from "@keepdear/design-system";
import Gift from "lucide-react-native/icons/gift";
import Search from "lucide-react-native/icons/search";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { BackBar } from "../../components/BackBar";
import { SyncBanner } from "../../components/SyncBanner";
import { useIsFirstLoad, useReplica } from "../../sync/hooks";
import { SearchResultRow } from "./SearchResultRow";
import { buildSearchIndex, SEARCHED_RESOURCES, searchIndex } from "./searchIndex";

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const tables = useReplica((state) => state.tables);
  const [text, setText] = useState("");
  const query = useDeferredValue(text).trim();
  const index = useMemo(() => buildSearchIndex(tables), [tables]);
  const sections = useMemo(() => {
    const results = searchIndex(index, query);
    return SEARCHED_RESOURCES.map((key) => ({
      key,
      label: t(`search.sections.${key}`),
      items: results.filter(({ resource }) => resource === key),
    }));
  }, [index, query, t]);

  const field = (
    <Stack isFlexible style={styles.field}>
      <SearchField label={t("common.search")} value={text} onChangeText={setText} autoFocus />
    </Stack>
  );
  return (
    <ListPage
      bar={<BackBar leading={field} />}
      banner={<SyncBanner />}
      isLoading={useIsFirstLoad()}
      sections={sections}
      getKey={({ row }) => row.id}
      renderItem={(result) => <SearchResultRow result={result} />}
      empty={
        // Unstretched, the view stays at the top and so above the keyboard.
        <Stack>
          {query === "" ? (
            <EmptyView
              icons={[Users, Search, Gift]}
              title={t("search.promptTitle")}
              message={t("search.promptMessage")}
            />
          ) : (
            <EmptyView
              title={t("search.noMatchTitle", { query })}
              message={t("search.noMatchMessage")}
            />
          )}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ field: { marginRight: spacing.md - 2 } });
