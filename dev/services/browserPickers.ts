import type { DocumentPickerService } from "@keepdear/mobile/src/services/documents";
import type { FileService } from "@keepdear/mobile/src/services/files";
import {
  type ImageService,
  type LocalImage,
  MAX_IMAGE_DIMENSION,
} from "@keepdear/mobile/src/services/images";
import { writeDocument } from "./fakeDocuments";
import { writeImage } from "./fakeImages";

/** Playwright answers this dialog through its `filechooser` event. */
function chooseFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), { type: "file", ...options });
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export function createBrowserImages(files: FileService): ImageService {
  async function convertImage(source: Blob): Promise<LocalImage> {
    const bitmap = await createImageBitmap(source);
    const scale = Math.min(1, MAX_IMAGE_DIMENSION / Math.max(bitmap.width, bitmap.height));
    const width = Math.ceil(bitmap.width * scale);
    const height = Math.ceil(bitmap.height * scale);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext("2d")?.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: "image/jpeg" });
    return writeImage(files, { bytes: await readBlob(jpeg), width, height });
  }

  async function pickImages({ maxCount }: { maxCount: number }): Promise<LocalImage[]> {
    const sources = await chooseFiles({ accept: "image/*", multiple: maxCount > 1 });
    return Promise.all(sources.slice(0, maxCount).map(convertImage));
  }

  return {
    pickImages,
    async takePhoto() {
      const [image] = await pickImages({ maxCount: 1 });
      return image ? { status: "captured", image } : { status: "cancelled" };
    },
    normalizeImage: async (uri) => convertImage(new Blob([(await files.readBytes(uri)).slice()])),
  };
}

export function createBrowserDocuments(files: FileService): DocumentPickerService {
  return {
    async pickDocuments() {
      const sources = await chooseFiles({ accept: "", multiple: true });
      return Promise.all(
        sources.map(async (source) =>
          writeDocument(files, {
            name: source.name,
            mimeType: source.type,
            bytes: await readBlob(source),
          }),
        ),
      );
    },
  };
}
