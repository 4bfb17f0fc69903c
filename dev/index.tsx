import { KeepdearApp } from "@keepdear/mobile/src/KeepdearApp";
import { registerRootComponent } from "expo";
import { type ReactElement, Suspense, use } from "react";
import { Platform } from "react-native";
import { DevPanel, type DevServices } from "./DevPanel";

// The phone's services cannot be bundled for a browser, and Metro bundles `import()` on demand.
const servicesPromise: Promise<DevServices> =
  Platform.OS === "web"
    ? require("./browserLaunch").prepareServices()
    : import("./phoneLaunch").then(({ prepareServices }) => prepareServices());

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
