import { registerRootComponent } from "expo";
import { KeepdearApp } from "./src/KeepdearApp";
import { createNativeServices } from "./src/services/native/createNativeServices";

const services = createNativeServices();

registerRootComponent(() => <KeepdearApp services={services} />);
