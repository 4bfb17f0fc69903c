import { fontSources, SheetHost } from "@keepdear/design-system";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { useStore } from "zustand";
import { useShareCapture } from "../features/link-import/incomingShares";
import { useServices } from "../services/ServicesContext";
import { SessionContext } from "../session/SessionContext";
import { SessionManager } from "../session/SessionManager";
import { AppearanceProvider } from "./AppearanceProvider";
import { FailureView } from "./FailureView";
import { QueryProvider } from "./QueryProvider";

export function RootLayout(): ReactElement {
  const services = useServices();
  const [sessions] = useState(() => new SessionManager(services));
  const status = useStore(sessions.store, (state) => state.status);
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isReady = status !== "loading" && (areFontsLoaded || fontError !== null);
  useShareCapture();

  useEffect(() => {
    void sessions.restoreSession();
    return () => void sessions.dispose();
  }, [sessions]);

  // A crash can leave picker copies and decrypted vault files behind.
  useEffect(() => void services.files.clearTemporaryFiles(), [services]);

  useEffect(() => {
    if (isReady) services.splash.hide();
  }, [isReady, services]);

  return (
    <SessionContext value={sessions}>
      <AppearanceProvider>
        {isReady && status === "unreadable" && (
          <FailureView kind="storage" onRetry={() => sessions.restoreSession()} />
        )}
        {isReady && status === "ready" && (
          <QueryProvider>
            <SheetHost>
              <Stack screenOptions={{ headerShown: false, animation: "fade" }} />
            </SheetHost>
          </QueryProvider>
        )}
      </AppearanceProvider>
    </SessionContext>
  );
}
