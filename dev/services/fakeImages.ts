import type { FileService } from "@keepdear/mobile/src/services/files";
import type { ImageService, LocalImage } from "@keepdear/mobile/src/services/images";
import { decodeBase64 } from "./base64";
import { writePickerCopy } from "./fakeFiles";

export type ImageContent = { bytes: Uint8Array; width: number; height: number };

/** A valid JPEG of one colour. */
export const SAMPLE_IMAGE: ImageContent = {
  bytes: decodeBase64(
    "/9j/4AAQSkZJRgABAQAAAQABAAD/2wCEAA0JCgsKCA0LCgsODg0PEyAVExISEyccHhcgLikxMC4pLSwzOko+MzZGNywtQFdBRkxOUlNSMj5aYVpQYEpRUk8BDg4OExETJhUVJk81LTVPT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT//AABEIAAYACAMBEQACEQEDEQH/xAGiAAABBQEBAQEBAQAAAAAAAAAAAQIDBAUGBwgJCgsQAAIBAwMCBAMFBQQEAAABfQECAwAEEQUSITFBBhNRYQcicRQygZGhCCNCscEVUtHwJDNicoIJChYXGBkaJSYnKCkqNDU2Nzg5OkNERUZHSElKU1RVVldYWVpjZGVmZ2hpanN0dXZ3eHl6g4SFhoeIiYqSk5SVlpeYmZqio6Slpqeoqaqys7S1tre4ubrCw8TFxsfIycrS09TV1tfY2drh4uPk5ebn6Onq8fLz9PX29/j5+gEAAwEBAQEBAQEBAQAAAAAAAAECAwQFBgcICQoLEQACAQIEBAMEBwUEBAABAncAAQIDEQQFITEGEkFRB2FxEyIygQgUQpGhscEJIzNS8BVictEKFiQ04SXxFxgZGiYnKCkqNTY3ODk6Q0RFRkdISUpTVFVWV1hZWmNkZWZnaGlqc3R1dnd4eXqCg4SFhoeIiYqSk5SVlpeYmZqio6Slpqeoqaqys7S1tre4ubrCw8TFxsfIycrS09TV1tfY2dri4+Tl5ufo6ery8/T19vf4+fr/2gAMAwEAAhEDEQA/AOlpHrn/2Q==",
  ),
  width: 8,
  height: 6,
};

export type FakeImages = ImageService & {
  /** What the user picks or photographs. The default is `SAMPLE_IMAGE`; an empty list cancels. */
  setSelection(images: ImageContent[]): void;
  setCameraDenied(isDenied: boolean): void;
};

export async function writeImage(
  files: FileService,
  { bytes, width, height }: ImageContent,
): Promise<LocalImage> {
  return { uri: await writePickerCopy(files, bytes), width, height };
}

export function createFakeImages(files: FileService): FakeImages {
  let selection = [SAMPLE_IMAGE];
  let isCameraDenied = false;
  return {
    pickImages: ({ maxCount }) =>
      Promise.all(selection.slice(0, maxCount).map((image) => writeImage(files, image))),
    async takePhoto() {
      const [image] = selection;
      if (isCameraDenied) return { status: "denied" };
      if (!image) return { status: "cancelled" };
      return { status: "captured", image: await writeImage(files, image) };
    },
    /** Accepts only a JPEG, copies it unchanged and reports the size of `SAMPLE_IMAGE`. */
    async normalizeImage(sourceUri) {
      const bytes = await files.readBytes(sourceUri);
      if (bytes[0] !== 0xff || bytes[1] !== 0xd8) throw new Error(`No JPEG at uri ${sourceUri}`);
      return writeImage(files, { ...SAMPLE_IMAGE, bytes });
    },
    setSelection(images) {
      selection = images;
    },
    setCameraDenied(isDenied) {
      isCameraDenied = isDenied;
    },
  };
}
