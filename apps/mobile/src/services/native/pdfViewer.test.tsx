import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { NativePdfViewer } from "./pdfViewer";

jest.mock("react-native-pdf-renderer", () => "PdfRendererView");

test("a file name with a space reaches the renderer in the form that its platform opens", async () => {
  const uri = "file:///cache/Flat%20lease.pdf";

  await render(<NativePdfViewer uri={uri} onError={jest.fn()} />);

  const expected = Platform.OS === "android" ? "file:///cache/Flat lease.pdf" : uri;
  expect(screen.root).toHaveProp("source", expected);
});
