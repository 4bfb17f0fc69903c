import type { ExpoConfig } from "expo/config";
import { createAppConfig } from "../apps/mobile/app.config.ts";

const APP_DIRECTORY = "../apps/mobile";

const config: ExpoConfig = {
  ...createAppConfig(APP_DIRECTORY, "http://localhost:8080"),
  platforms: ["ios", "android", "web"],
  web: { bundler: "metro", output: "single", favicon: `${APP_DIRECTORY}/assets/icon.png` },
  // The routes, and so their types, belong to the app's own project.
  experiments: { typedRoutes: false },
};

export default config;
