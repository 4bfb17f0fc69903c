import { FlashList } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { RowDividerContext } from "../content/RowGroup";
import { SectionLabel } from "../content/SectionLabel";
import { SkeletonRows } from "../feedback/SkeletonRows";
import { type Spacing, sizes, spacing } from "../theme/metrics";
import { buildListEntries, type ListEntry, type ListSection } from "./listEntries";
import { PageFrame, type PageProps } from "./PageFrame";
import { type RefreshProps, useRefreshControl } from "./useRefreshControl";

type ListPageProps<Item> = PageProps &
  RefreshProps & {
    /** Shorthand for one section without a label. Ignored when `sections` is set. */
    items?: readonly Item[];
    sections?: readonly ListSection<Item>[];
    getKey: (item: Item) => string;
    renderItem: (item: Item) => ReactNode;
    /** Scrolls with the list, above the items. */
    header?: ReactNode;
    /** Scrolls with the list, below the items. */
    listFooter?: ReactNode;
    empty?: ReactNode;
    /** Shows a skeleton instead of `empty` while there are no items. */
    isLoading?: boolean;
    columnCount?: number;
    gridGap?: Spacing;
  };

export function ListPage<Item>({
  items,
  sections,
  getKey,
  renderItem,
  header,
  listFooter,
  empty,
  isLoading = false,
  columnCount = 1,
  gridGap = "md",
  onRefresh,
  ...page
}: ListPageProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const entries = useMemo(
    () => buildListEntries(sections ?? [{ key: "", items: items ?? [] }], columnCount, getKey),
    [sections, items, columnCount, getKey],
  );

  function renderEntry({ item: entry }: { item: ListEntry<Item> }): ReactElement {
    if (entry.type === "label") return <SectionLabel label={entry.label} action={entry.action} />;
    const halfGap = columnCount > 1 ? spacing[gridGap] / 2 : 0;
    return (
      <RowDividerContext value={columnCount === 1 && !entry.isFirstInSection}>
        <View style={[styles.line, { marginHorizontal: -halfGap }]}>
          {entry.items.map((item, columnIndex) => (
            // An item key would defeat view recycling.
            <View key={columnIndex} style={{ width: `${100 / columnCount}%`, padding: halfGap }}>
              {renderItem(item)}
            </View>
          ))}
        </View>
      </RowDividerContext>
    );
  }

  return (
    <PageFrame
      {...page}
      renderContent={({ paddingBottom, ...scrollHandlers }) => (
        <FlashList
          data={entries}
          renderItem={renderEntry}
          keyExtractor={(entry) => entry.key}
          getItemType={(entry) => entry.type}
          ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
          ListFooterComponent={<View>{listFooter}</View>}
          ListEmptyComponent={
            <View style={Boolean(empty) && styles.empty}>
              {isLoading ? <SkeletonRows isGrid={columnCount > 1} /> : empty}
            </View>
          }
          // Anchoring would leave an item that is inserted first above the viewport.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}
          {...scrollHandlers}
          contentContainerStyle={{ ...styles.content, paddingBottom }}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: sizes.gutter, paddingTop: spacing.xs },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  empty: { flexGrow: 1 },
  line: { flexDirection: "row" },
});
