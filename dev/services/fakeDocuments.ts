import type {
  DocumentPickerService,
  PickedDocument,
} from "@keepdear/mobile/src/services/documents";
import type { FileService } from "@keepdear/mobile/src/services/files";
import { writePickerCopy } from "./fakeFiles";

export type DocumentContent = { name: string; mimeType: string; bytes: Uint8Array };

export type FakeDocuments = DocumentPickerService & {
  /** What the user picks. The default is an empty list, which cancels. */
  setSelection(documents: DocumentContent[]): void;
};

export async function writeDocument(
  files: FileService,
  { name, mimeType, bytes }: DocumentContent,
): Promise<PickedDocument> {
  return { uri: await writePickerCopy(files, bytes), name, mimeType };
}

export function createFakeDocuments(files: FileService): FakeDocuments {
  let selection: DocumentContent[] = [];
  return {
    pickDocuments: () => Promise.all(selection.map((content) => writeDocument(files, content))),
    setSelection(documents) {
      selection = documents;
    },
  };
}
