import { openBrowserAsync } from "expo-web-browser";
import { Linking } from "react-native";
import type { BrowserService } from "../browser";

export const nativeBrowser: BrowserService = {
  async openLink(url) {
    await openBrowserAsync(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};
