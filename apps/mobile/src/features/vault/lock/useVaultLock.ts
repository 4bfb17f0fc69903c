import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useStore } from "zustand";
import { useServices } from "../../../services/ServicesContext";
import { createVaultLock, type VaultLock } from "./vaultLock";

/** A lock that runs while the calling route is focused, with the screen hidden from snapshots. */
export function useVaultLock(): VaultLock {
  const { t } = useTranslation();
  const services = useServices();
  const [lock] = useState(() =>
    createVaultLock(services, {
      promptMessage: t("vault.prompt"),
      systemUiBackgroundsApp: Platform.OS === "android",
    }),
  );

  useFocusEffect(
    useCallback(() => {
      void services.screenPrivacy.enable();
      const stopLock = lock.start();
      return () => {
        stopLock();
        void services.screenPrivacy.disable();
      };
    }, [lock, services]),
  );

  return lock;
}

export function useIsUnlocked(lock: VaultLock): boolean {
  return useStore(lock.store, ({ status }) => status === "unlocked");
}
