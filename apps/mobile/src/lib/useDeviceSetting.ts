import { z } from "zod";
import { useStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";
import { useServices } from "../services/ServicesContext";
import type { KeyValueStorage } from "../services/storage";
import { memoizeByInstance } from "./memoizeByInstance";

const deviceSettingsSchema = z
  .object({
    theme: z.enum(["system", "light", "dark"]),
    currency: z.string().length(3),
    selectedWishlistId: z.string(),
    hasSeenGuestViewNote: z.boolean(),
    pendingShare: z.object({ text: z.string(), title: z.string().nullable() }),
  })
  .partial();

type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

const getSettingsStore = memoizeByInstance((storage: KeyValueStorage) =>
  createStore<DeviceSettings>()(
    persist(() => ({}), {
      name: "device-settings",
      version: 1,
      storage: createJSONStorage(() => storage),
      merge: (stored, current) => ({ ...deviceSettingsSchema.safeParse(stored).data, ...current }),
    }),
  ),
);

/** A choice that stays on this device. It is undefined until set, and while storage is read. */
export function useDeviceSetting<Key extends keyof DeviceSettings>(
  key: Key,
): [DeviceSettings[Key], (value: DeviceSettings[Key]) => void] {
  const store = getSettingsStore(useServices().storage);
  const value = useStore(store, (settings) => settings[key]);
  return [value, (newValue) => store.setState({ [key]: newValue })];
}
