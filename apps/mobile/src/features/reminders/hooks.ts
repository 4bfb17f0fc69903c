import { useDismissSheets } from "@keepdear/design-system";
import { type Href, router } from "expo-router";
import { useEffect } from "react";
import { useStore } from "zustand";
import { memoizeByInstance } from "../../lib/memoizeByInstance";
import { useServices } from "../../services/ServicesContext";
import type { Services } from "../../services/services";
import { useAccount } from "../../session/SessionContext";
import { ReminderScheduler, type ReminderStatus } from "./ReminderScheduler";

const getScheduler = memoizeByInstance((services: Services) => new ReminderScheduler(services));

/** Keeps the account's reminders scheduled, and opens the screen of a tapped one. */
export function useReminderScheduling(): void {
  const services = useServices();
  const account = useAccount();
  const dismissSheets = useDismissSheets();
  useEffect(() => getScheduler(services).watchAccount(account), [services, account]);
  // `planReminders` builds each path from a route, which the stored string's type does not record.
  useEffect(
    () =>
      services.push.subscribeToTaps((path) => {
        dismissSheets();
        router.navigate(path as Href);
      }),
    [dismissSheets, services],
  );
}

export function useReminderStatus(): ReminderStatus & { requestPermission(): Promise<void> } {
  const scheduler = getScheduler(useServices());
  const status = useStore(scheduler.status);
  return { ...status, requestPermission: () => scheduler.requestPermission() };
}
