/** The longer side of a `LocalImage` has at most this many pixels. */
export const MAX_IMAGE_DIMENSION = 2048;

/** An upright JPEG without metadata, in a temporary file that the caller moves or removes. */
export type LocalImage = { uri: string; width: number; height: number };

export type CameraResult =
  { status: "captured"; image: LocalImage } | { status: "cancelled" } | { status: "denied" };

export type ImageService = {
  /** Opens the system picker, which needs no permission. Cancelling returns an empty list. */
  pickImages(options: { maxCount: number }): Promise<LocalImage[]>;
  takePhoto(): Promise<CameraResult>;
  /** Converts an image file and leaves `sourceUri` in place. Rejects if it cannot be decoded. */
  normalizeImage(sourceUri: string): Promise<LocalImage>;
};
