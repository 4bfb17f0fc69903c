import { type DesignSystemLabels, DesignSystemProvider, themes } from "@keepdear/design-system";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useEffect, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { i18n } from "../i18n/i18n";
import { useDeviceSetting } from "../lib/useDeviceSetting";
import { useServices } from "../services/ServicesContext";

const labels: DesignSystemLabels = i18n.t("designSystem", { returnObjects: true });

/** Supplies translations, the theme, gestures, safe areas and keyboard tracking. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const [themeSetting = "system"] = useDeviceSetting("theme");
  const { appearance } = useServices();
  useEffect(() => appearance.setTheme(themeSetting), [appearance, themeSetting]);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = themeSetting === "system" ? systemScheme : themeSetting;

  const navigationTheme = useMemo(() => {
    const base = colorScheme === "dark" ? DarkTheme : DefaultTheme;
    const { background } = themes[colorScheme].colors;
    return { ...base, colors: { ...base.colors, background } };
  }, [colorScheme]);

  return (
    <I18nextProvider i18n={i18n}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider value={navigationTheme}>
              <DesignSystemProvider colorScheme={colorScheme} labels={labels}>
                <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
                {children}
              </DesignSystemProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
