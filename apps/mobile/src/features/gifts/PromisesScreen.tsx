import { EmptyView, ListPage, PageHeading, SegmentedTabs, Stack } from "@keepdear/design-system";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Gift from "lucide-react-native/icons/gift";
import HandHeart from "lucide-react-native/icons/hand-heart";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackBar } from "../../components/BackBar";
import { SyncBanner } from "../../components/SyncBanner";
import { useToday } from "../../lib/useToday";
import { useIsFirstLoad, usePullToRefresh, useRows } from "../../sync/hooks";
import { PromiseRow } from "./PromiseRow";
import { usePromiseSheet } from "./PromiseSheet";
import { filterPromises, PROMISE_FILTERS, type PromiseFilter } from "./promiseFilters";

export function PromisesScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const promises = useRows("promises");
  const openPromiseSheet = usePromiseSheet();
  const [filter, setFilter] = useState<PromiseFilter>("open");
  const hasPromises = promises.length > 0;
  const addAction = { label: t("gifts.promises.add"), onPress: () => openPromiseSheet() };

  return (
    <ListPage
      bar={<BackBar scrolledTitle={t("gifts.promises.title")} />}
      banner={<SyncBanner />}
      addButton={hasPromises ? addAction : undefined}
      isLoading={useIsFirstLoad()}
      onRefresh={usePullToRefresh()}
      items={filterPromises(promises, filter, today)}
      getKey={({ id }) => id}
      renderItem={(promise) => <PromiseRow promise={promise} showsPerson />}
      header={
        <Stack gap="md">
          <PageHeading title={t("gifts.promises.title")} />
          {hasPromises && (
            <SegmentedTabs
              label={t("gifts.promises.filter")}
              options={PROMISE_FILTERS.map((value) => ({
                value,
                label: t(`gifts.promises.filters.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
          )}
        </Stack>
      }
      empty={
        hasPromises ? (
          <EmptyView title={t(`gifts.promises.noMatch.${filter}`)} />
        ) : (
          <EmptyView
            icons={[Gift, HandHeart, CalendarCheck]}
            title={t("gifts.promises.emptyTitle")}
            message={t("gifts.promises.emptyMessage")}
            actions={[addAction]}
          />
        )
      }
    />
  );
}
