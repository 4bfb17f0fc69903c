export type AppearanceService = {
  /** Applies `theme` to what the system draws for the app: dialogs, share sheets and system bars. */
  setTheme(theme: "system" | "light" | "dark"): void;
};
