import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import type { DocumentPickerService } from "../documents";

export const nativeDocuments: DocumentPickerService = {
  async pickDocuments() {
    // iOS already copies each file to an inbox. A second copy would leave that one behind.
    const { assets } = await getDocumentAsync({
      multiple: true,
      copyToCacheDirectory: Platform.OS === "android",
    });
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      name,
      mimeType: mimeType ?? "application/octet-stream",
    }));
  },
};
