import type { Row as StoredRow } from "@keepdear/api";
import { IconTile, Row } from "@keepdear/design-system";
import { router } from "expo-router";
import Images from "lucide-react-native/icons/images";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRowsBy } from "../../../sync/hooks";

export function AlbumRow({ album }: { album: StoredRow<"albums"> }): ReactElement {
  const { t } = useTranslation();
  const photos = useRowsBy("photos", "albumId", album.id);
  return (
    <Row
      title={album.title}
      subtitle={t("calendar.detail.photoCount", { count: photos.length })}
      leading={<IconTile icon={Images} hue="blue" />}
      hasChevron
      onPress={() => router.push(`/memories/${album.id}`)}
    />
  );
}
