import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import type { HapticsService } from "../haptics";

export const nativeHaptics: HapticsService = {
  confirm: () => void impactAsync(ImpactFeedbackStyle.Light),
};
