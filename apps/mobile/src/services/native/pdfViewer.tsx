import type { ReactElement } from "react";
import PdfRendererView from "react-native-pdf-renderer";
import type { PdfViewerProps } from "../pdfViewer";

/** Uses PDFKit on iOS and PdfRenderer on Android. */
export function NativePdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  return (
    <PdfRendererView source={uri} onError={onError} style={{ backgroundColor: "transparent" }} />
  );
}
