import type { ComponentType } from "react";

export type PdfViewerProps = {
  /** A local file. */
  uri: string;
  /** The file is malformed or needs a password. */
  onError(): void;
};

/** Renders a PDF on the device, with scrolling and zoom, and fills its parent. */
export type PdfViewerComponent = ComponentType<PdfViewerProps>;
