import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";
import { ServicesProvider } from "./services/ServicesContext";
import type { Services } from "./services/services";

const routes = require.context("./app", true, /\.tsx?$/);

export function KeepdearApp({ services }: { services: Services }): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}
