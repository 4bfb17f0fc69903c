import type { Row } from "@keepdear/api";
import { Banner, DelayedSpinner, FixedPage, Text } from "@keepdear/design-system";
import { useLocalSearchParams } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { BackBar, goBack } from "../../components/BackBar";
import { MissingRowScreen } from "../../components/MissingRowScreen";
import { useUndoableWrite } from "../../components/useUndoableWrite";
import { ZoomableImage } from "../../components/ZoomableImage";
import { useIsOnline } from "../../session/hooks";
import { useRowsBy, useWriter } from "../../sync/hooks";
import { usePhotoSource, useUpload } from "../photos/hooks";
import { useIsOwnRow } from "../sharing/visibility";

export function PhotoViewerScreen(): ReactElement {
  const { id, photoId } = useLocalSearchParams<{ id: string; photoId: string }>();
  const photos = useRowsBy("photos", "albumId", id);
  if (photos.length === 0) return <MissingRowScreen />;
  const initialIndex = Math.max(
    photos.findIndex((photo) => photo.id === photoId),
    0,
  );
  return <PhotoPager photos={photos} initialIndex={initialIndex} />;
}

type PhotoPagerProps = { photos: readonly Row<"photos">[]; initialIndex: number };

function PhotoPager({ photos, initialIndex }: PhotoPagerProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const writer = useWriter();
  const writeWithUndo = useUndoableWrite();
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const index = Math.min(scrolledIndex, photos.length - 1);
  const photo = photos[index];
  const errorCode = useUpload(photo?.id ?? "")?.errorCode;
  const isOwnPhoto = useIsOwnRow(photo);

  function deletePhoto(): void {
    if (!photo) return;
    if (photos.length === 1) goBack();
    setIsZoomed(false);
    writeWithUndo(t("memories.photoDeleted"), () => writer.deleteRow("photos", photo.id));
  }

  return (
    <FixedPage
      bar={
        <BackBar
          title={t("memories.position", { position: index + 1, total: photos.length })}
          actions={[
            isOwnPhoto && { icon: Trash, label: t("memories.deletePhoto"), onPress: deletePhoto },
          ]}
        />
      }
      banner={
        errorCode && (
          <Banner
            isFullWidth
            kind="error"
            message={t("memories.uploadRefused", { reason: t(`errors.${errorCode}`) })}
          />
        )
      }
    >
      <FlatList
        horizontal
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEnabled={!isZoomed}
        data={photos}
        keyExtractor={({ id }) => id}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_photos, itemIndex) => ({
          index: itemIndex,
          length: width,
          offset: width * itemIndex,
        })}
        onScroll={({ nativeEvent }) =>
          setScrolledIndex(Math.max(Math.round(nativeEvent.contentOffset.x / width), 0))
        }
        renderItem={({ item, index: itemIndex }) => (
          <View style={[styles.page, { width, height }]}>
            <FullPhoto
              photo={item}
              label={t("memories.photo", { position: itemIndex + 1 })}
              onZoomChange={setIsZoomed}
            />
          </View>
        )}
      />
    </FixedPage>
  );
}

type FullPhotoProps = {
  photo: Row<"photos">;
  label: string;
  onZoomChange(isZoomed: boolean): void;
};

/** Shows the thumbnail until the full size has downloaded. */
function FullPhoto({ photo, label, onZoomChange }: FullPhotoProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const thumbnail = usePhotoSource(photo);
  const source = usePhotoSource(photo, "full") ?? thumbnail;
  if (source) {
    return (
      <ZoomableImage
        source={source}
        accessible
        accessibilityLabel={label}
        cachePolicy="memory"
        onZoomChange={onZoomChange}
      />
    );
  }
  if (isOnline && photo.uploaded) return <DelayedSpinner />;
  return (
    <Text tone="secondary" align="center">
      {t("memories.notOnPhone")}
    </Text>
  );
}

const styles = StyleSheet.create({ page: { justifyContent: "center" } });
