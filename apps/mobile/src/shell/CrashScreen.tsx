import type { ErrorBoundaryProps } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { useServices } from "../services/ServicesContext";
import { AppearanceProvider } from "./AppearanceProvider";
import { FailureView } from "./FailureView";

/** Replaces the root layout after a rendering error. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { splash } = useServices();
  useEffect(() => splash.hide(), [splash]);
  return (
    <AppearanceProvider>
      <FailureView kind="crash" onRetry={retry} />
    </AppearanceProvider>
  );
}
