import Constants from "expo-constants";
import { z } from "zod";
import type { AppConfig } from "../config";

const configSchema = z.object({
  apiUrl: z.url({ error: "Build the app with EXPO_PUBLIC_API_URL set to the server's URL" }),
  linkBaseUrl: z.url(),
});

export function readAppConfig(): AppConfig {
  return configSchema.parse(Constants.expoConfig?.extra);
}
