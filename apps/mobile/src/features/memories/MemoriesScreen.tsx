import { EmptyView, ListPage, PageHeading, useSheet } from "@keepdear/design-system";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import Sun from "lucide-react-native/icons/sun";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackBar } from "../../components/BackBar";
import { SyncBanner } from "../../components/SyncBanner";
import { compareDates, getDateParts } from "../../lib/calendarDate";
import { useIsFirstLoad, usePullToRefresh, useRows } from "../../sync/hooks";
import { AlbumSheet } from "./AlbumSheet";
import { AlbumTile } from "./AlbumTile";

export function MemoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const albums = [...useRows("albums")].sort((first, second) =>
    compareDates(second.date, first.date),
  );
  const years = [...new Set(albums.map(({ date }) => String(getDateParts(date).year)))];
  const addAction = { label: t("memories.add"), onPress: () => openSheet(() => <AlbumSheet />) };

  return (
    <ListPage
      bar={<BackBar scrolledTitle={t("memories.title")} />}
      banner={<SyncBanner />}
      addButton={albums.length > 0 ? addAction : undefined}
      isLoading={useIsFirstLoad()}
      onRefresh={usePullToRefresh()}
      header={<PageHeading title={t("memories.title")} />}
      columnCount={2}
      sections={years.map((year) => ({
        key: year,
        label: year,
        items: albums.filter(({ date }) => date.startsWith(year)),
      }))}
      getKey={({ id }) => id}
      renderItem={(album) => <AlbumTile album={album} />}
      empty={
        <EmptyView
          icons={[Camera, Images, Sun]}
          title={t("memories.emptyTitle")}
          message={t("memories.emptyMessage")}
          actions={[addAction]}
        />
      }
    />
  );
}
