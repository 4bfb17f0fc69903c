import { KeepdearApp } from "@keepdear/mobile/src/KeepdearApp";
import { registerRootComponent } from "expo";
import { type ReactElement, Suspense, use } from "react";
import { Platform } from "react-native";
import { DevPanel, type DevServices } from "./DevPanel";

// Each module touches APIs of its own platform on import, so only one is evaluated.
const launch: { prepareServices(): Promise<DevServices> } =
  Platform.OS === "web" ? require("./browserLaunch") : require("./phoneLaunch");

const servicesPromise = launch.prepareServices();

function DevApp(): ReactElement {
  const services = use(servicesPromise);
  const isBrowserTest = globalThis.keepdearLaunchOptions !== undefined;
  return (
    <>
      <KeepdearApp services={services} />
      {!isBrowserTest && <DevPanel billing={services.billing} />}
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
