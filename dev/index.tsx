import { KeepdearApp } from "@keepdear/mobile/src/KeepdearApp";
import type { Services } from "@keepdear/mobile/src/services/services";
import { registerRootComponent } from "expo";
import { type ReactElement, Suspense, use } from "react";
import { Platform } from "react-native";

// Each module touches APIs of its own platform on import, so only one is evaluated.
const launch: { prepareServices(): Promise<Services> } =
  Platform.OS === "web" ? require("./browserLaunch") : require("./phoneLaunch");

const servicesPromise = launch.prepareServices();

function DevApp(): ReactElement {
  return <KeepdearApp services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
