import type { Row } from "@keepdear/api";
import { Banner, ProgressBar, Stack, Text } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useIsOnline } from "../../session/hooks";
import { usePhotoLibrary } from "../photos/hooks";

/** The progress of those of `photos` that this phone has yet to upload. */
export function AlbumUploadStatus({
  photos,
}: {
  photos: readonly Row<"photos">[];
}): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const uploadsById = useStore(usePhotoLibrary().uploads);
  const uploads = photos
    .flatMap(({ id, uploaded }) => (uploaded ? [] : (uploadsById[id] ?? [])))
    .filter(({ errorCode }) => !errorCode);
  const count = uploads.length;
  if (count === 0) return null;
  if (!isOnline) return <Banner kind="offline" message={t("memories.waiting", { count })} />;

  const remainingCount = uploads.reduce((sum, { progress }) => sum + 1 - progress, 0);
  return (
    <Stack gap="sm">
      <Text variant="label">{t("memories.uploading", { count })}</Text>
      <ProgressBar
        value={1 - remainingCount / photos.length}
        label={t("memories.uploadProgress")}
        height={4}
      />
    </Stack>
  );
}
