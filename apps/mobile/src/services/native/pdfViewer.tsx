import type { ReactElement } from "react";
import { Platform } from "react-native";
import PdfRendererView from "react-native-pdf-renderer";
import type { PdfViewerProps } from "../pdfViewer";

/** Uses PDFKit on iOS and PdfRenderer on Android. */
export function NativePdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  // On Android the library opens `source` as a path, without decoding it.
  const source = Platform.OS === "android" ? decodeURIComponent(uri) : uri;
  return (
    <PdfRendererView source={source} onError={onError} style={{ backgroundColor: "transparent" }} />
  );
}
