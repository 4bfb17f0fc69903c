import { getDocumentAsync } from "expo-document-picker";
import type { DocumentPickerService } from "../documents";

export const nativeDocuments: DocumentPickerService = {
  async pickDocuments() {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      name,
      mimeType: mimeType ?? "application/octet-stream",
    }));
  },
};
