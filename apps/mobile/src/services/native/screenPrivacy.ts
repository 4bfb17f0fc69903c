import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";
import type { ScreenPrivacyService } from "../screenPrivacy";

const MAX_BLUR_INTENSITY = 1;

// On Android, preventing capture also blanks the app switcher's snapshot.
export const nativeScreenPrivacy: ScreenPrivacyService = {
  async enable() {
    if (Platform.OS === "ios") {
      await ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    }
    await ScreenCapture.preventScreenCaptureAsync();
  },
  async disable() {
    if (Platform.OS === "ios") await ScreenCapture.disableAppSwitcherProtectionAsync();
    await ScreenCapture.allowScreenCaptureAsync();
  },
};
