import type { Row } from "@keepdear/api";
import {
  Chip,
  EmptyView,
  Inline,
  ListPage,
  PageHeading,
  Text,
  useActionMenu,
  useSheet,
  useShowToast,
} from "@keepdear/design-system";
import { router, useLocalSearchParams } from "expo-router";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackBar, goBack } from "../../components/BackBar";
import { MissingRowScreen } from "../../components/MissingRowScreen";
import { useDeleteWithUndo } from "../../components/useDeleteWithUndo";
import { joinDetails } from "../../lib/text";
import { useFormatters } from "../../lib/useFormatters";
import type { LocalImage } from "../../services/images";
import { usePullToRefresh, useRow, useRowsBy } from "../../sync/hooks";
import { usePhotoLibrary } from "../photos/hooks";
import { usePhotoPicker } from "../photos/usePhotoPicker";
import { useIsOwnRow, useSharedMark } from "../sharing/visibility";
import { AlbumSheet } from "./AlbumSheet";
import { AlbumUploadStatus } from "./AlbumUploadStatus";
import { PhotoTile } from "./PhotoTile";

/** Each photo is resized before the picker returns, so a larger selection would feel stuck. */
const MAX_PHOTOS_PER_PICK = 30;

type AlbumProps = { album: Row<"albums"> };

export function AlbumScreen(): ReactElement {
  const album = useRow("albums", useLocalSearchParams<{ id: string }>().id);
  return album ? <AlbumPage album={album} /> : <MissingRowScreen />;
}

function AlbumPage({ album }: AlbumProps): ReactElement {
  const { t } = useTranslation();
  const photos = useRowsBy("photos", "albumId", album.id);
  const library = usePhotoLibrary();
  const openActionMenu = useActionMenu();
  const showToast = useShowToast();

  async function addPhotos(images: LocalImage[]): Promise<void> {
    try {
      for (const image of images) await library.addPhoto({ field: "albumId", id: album.id }, image);
    } catch {
      showToast({ tone: "danger", message: t("photos.notSaved") });
    }
  }

  const pickerActions = usePhotoPicker()({ maxCount: MAX_PHOTOS_PER_PICK, onPick: addPhotos });
  const addLabel = t("memories.addPhotos");
  const addButton = {
    label: addLabel,
    onPress: () => openActionMenu({ title: addLabel, actions: pickerActions }),
  };

  return (
    <ListPage
      hasGradient
      bar={<AlbumBar album={album} />}
      addButton={photos.length > 0 ? addButton : undefined}
      onRefresh={usePullToRefresh()}
      header={<AlbumHeader album={album} photos={photos} />}
      columnCount={3}
      gridGap="xs"
      items={photos}
      getKey={({ id }) => id}
      renderItem={(photo) => (
        <PhotoTile
          photo={photo}
          label={t("memories.photo", { position: photos.indexOf(photo) + 1 })}
          onPress={() => router.push(`/memories/${album.id}/${photo.id}`)}
        />
      )}
      empty={
        <EmptyView
          icons={[ImagePlus]}
          title={t("memories.noPhotosTitle")}
          message={t("memories.noPhotosMessage")}
          actions={pickerActions}
        />
      }
    />
  );
}

function AlbumHeader({
  album,
  photos,
}: AlbumProps & { photos: readonly Row<"photos">[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dateEvent = useRow("date-events", album.dateEventId);
  const count = photos.length;
  const details = joinDetails(
    formatDate(album.date, "dayMonthYear"),
    count > 0 && t("memories.photoCount", { count }),
    useSharedMark(album),
  );
  return (
    <>
      <PageHeading title={album.title} subtitle={details} />
      {album.caption !== "" && <Text selectable>{album.caption}</Text>}
      {dateEvent && (
        <Inline>
          <Chip
            icon={CalendarHeart}
            label={dateEvent.title}
            onPress={() => router.navigate(`/dates/${dateEvent.id}`)}
          />
        </Inline>
      )}
      <AlbumUploadStatus photos={photos} />
    </>
  );
}

function AlbumBar({ album }: AlbumProps): ReactElement {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteWithUndo();
  const openSheet = useSheet();
  const openActionMenu = useActionMenu();
  const { title } = album;

  function deleteAlbum(): void {
    goBack();
    deleteWithUndo("albums", album);
  }

  const deleteAction = {
    icon: Trash,
    label: t("memories.delete"),
    isDestructive: true,
    onPress: deleteAlbum,
  };
  return (
    <BackBar
      scrolledTitle={title}
      actions={[
        {
          icon: Pencil,
          label: t("memories.edit"),
          onPress: () => openSheet(() => <AlbumSheet album={album} />),
        },
        useIsOwnRow(album) && {
          icon: Ellipsis,
          label: t("common.more"),
          onPress: () => openActionMenu({ title, actions: [deleteAction] }),
        },
      ]}
    />
  );
}
