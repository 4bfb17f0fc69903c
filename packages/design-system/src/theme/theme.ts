import { createContext, use } from "react";
import type { ImageStyle, TextStyle, ViewStyle } from "react-native";
import { type ColorScheme, type Colors, colorsByScheme } from "./colors";
import { createHues, type Hue, type HueColors } from "./hues";

export type Theme = {
  colorScheme: ColorScheme;
  colors: Colors;
  hues: Record<Hue, HueColors>;
};

export const themes: Record<ColorScheme, Theme> = {
  light: { colorScheme: "light", colors: colorsByScheme.light, hues: createHues("light") },
  dark: { colorScheme: "dark", colors: colorsByScheme.dark, hues: createHues("dark") },
};

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Evaluates `buildStyles` once per theme and returns a hook that selects the current result. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByScheme = { light: buildStyles(themes.light), dark: buildStyles(themes.dark) };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}
