import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { type ImageService, type LocalImage, MAX_IMAGE_DIMENSION } from "../images";

const JPEG_QUALITY = 0.85;

/** Decoding applies the EXIF orientation, and encoding writes none of the source's metadata. */
async function normalizeImage(sourceUri: string): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_IMAGE_DIMENSION,
    maxHeight: MAX_IMAGE_DIMENSION,
  });
  const image = await context.renderAsync().finally(() => context.release());
  const { uri, width, height } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return { uri, width, height };
}

function replacePickerCopy(uri: string): Promise<LocalImage> {
  return normalizeImage(uri).finally(() => new File(uri).delete());
}

export const nativeImages: ImageService = {
  async pickImages({ maxCount }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    // One at a time, so that only one decoded image is in memory.
    const images: LocalImage[] = [];
    for (const asset of assets ?? []) images.push(await replacePickerCopy(asset.uri));
    return images;
  },
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return { status: "denied" };
    const { assets } = await launchCameraAsync({ mediaTypes: "images" });
    if (!assets?.[0]) return { status: "cancelled" };
    return { status: "captured", image: await replacePickerCopy(assets[0].uri) };
  },
  normalizeImage,
};
