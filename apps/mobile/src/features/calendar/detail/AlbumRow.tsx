import type { Row as StoredRow } from "@keepdear/api";
import { IconTile, Inline, Row } from "@keepdear/design-system";
import { router } from "expo-router";
import Images from "lucide-react-native/icons/images";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRowsBy } from "../../../sync/hooks";
import { usePhotoSource } from "../../photos/hooks";

const THUMBNAIL_SIZE = 56;
/** This many fit in the row on a 320 pt screen. */
const MAX_THUMBNAIL_COUNT = 3;

export function AlbumRow({ album }: { album: StoredRow<"albums"> }): ReactElement {
  const { t } = useTranslation();
  const photos = useRowsBy("photos", "albumId", album.id);
  const thumbnails = photos.slice(0, MAX_THUMBNAIL_COUNT);
  return (
    <Row
      title={album.title}
      subtitle={t("calendar.detail.photoCount", { count: photos.length })}
      leading={<IconTile icon={Images} hue="blue" />}
      hasChevron
      onPress={() => router.push(`/memories/${album.id}`)}
    >
      {thumbnails.length > 0 && (
        <Inline gap="xs">
          {thumbnails.map((photo) => (
            <Thumbnail key={photo.id} photo={photo} />
          ))}
        </Inline>
      )}
    </Row>
  );
}

function Thumbnail({ photo }: { photo: StoredRow<"photos"> }): ReactElement {
  return <IconTile icon={Images} hue="blue" size={THUMBNAIL_SIZE} photo={usePhotoSource(photo)} />;
}
