import { Appearance } from "react-native";
import type { AppearanceService } from "../appearance";

export const nativeAppearance: AppearanceService = {
  setTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "auto" : theme),
};
