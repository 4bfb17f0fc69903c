import type { DatePickerProps } from "@keepdear/mobile/src/services/datePicker";
import type { PdfViewerProps } from "@keepdear/mobile/src/services/pdfViewer";
import { useServices } from "@keepdear/mobile/src/services/ServicesContext";
import { type ReactElement, useEffect, useState } from "react";

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      data-testid="date-picker"
      aria-label={props.accessibilityLabel}
      defaultValue={props.value}
      max={props.maximumDate ?? "9999-12-31"}
      onChange={({ target }) => target.value && props.onChange(target.value)}
      style={{
        minHeight: 44,
        padding: "0 12px",
        border: `1px solid ${props.accentColor}`,
        borderRadius: 14,
        background: "transparent",
        font: "16px system-ui",
        colorScheme: props.colorScheme,
      }}
    />
  );
}

export function BrowserPdfViewer({ uri }: PdfViewerProps): ReactElement {
  const { files } = useServices();
  const [objectUrl, setObjectUrl] = useState<string>();
  useEffect(() => {
    void files.readBytes(uri).then((bytes) => {
      setObjectUrl(URL.createObjectURL(new Blob([bytes.slice()], { type: "application/pdf" })));
    });
  }, [files, uri]);
  const source = objectUrl && `${objectUrl}#toolbar=0&view=FitH`;
  return <iframe title="PDF" src={source} style={{ flex: 1, border: 0 }} />;
}
