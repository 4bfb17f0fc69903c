import type { Row } from "@keepdear/api";
import { radii, Stack, Text, Touchable, useIsLargeText } from "@keepdear/design-system";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { joinDetails } from "../../lib/text";
import { useFormatters } from "../../lib/useFormatters";
import { useRowsBy } from "../../sync/hooks";
import { useSharedMark } from "../sharing/visibility";
import { PhotoFrame } from "./PhotoFrame";

export function AlbumTile({ album }: { album: Row<"albums"> }): ReactElement {
  const { formatDate } = useFormatters();
  const [coverPhoto] = useRowsBy("photos", "albumId", album.id);
  const sharedMark = useSharedMark(album);
  const isLargeText = useIsLargeText();
  return (
    <Touchable onPress={() => router.push(`/memories/${album.id}`)}>
      <Stack gap="sm">
        <PhotoFrame photo={coverPhoto} borderRadius={radii.lg} />
        <Stack>
          <Text variant="bodyMedium" numberOfLines={isLargeText ? 4 : 2}>
            {album.title}
          </Text>
          <Text variant="caption" tone="secondary">
            {joinDetails(formatDate(album.date, "dayMonth"), sharedMark)}
          </Text>
        </Stack>
      </Stack>
    </Touchable>
  );
}
