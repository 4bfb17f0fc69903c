import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";
import type { SharingService } from "../sharing";

export const nativeSharing: SharingService = {
  async shareLink({ url, message }) {
    // Android ignores the `url` field.
    await Share.share(Platform.OS === "ios" ? { url, message } : { message: `${message} ${url}` });
  },
  // Given `mimeType`, iOS can rename "a.jpg" to "a.jpg.jpeg" in a copy that outlives the share.
  shareFile: ({ uri, mimeType }) => shareAsync(uri, Platform.OS === "ios" ? {} : { mimeType }),
};
