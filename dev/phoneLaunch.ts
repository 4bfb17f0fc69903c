import { createNativeServices } from "@keepdear/mobile/src/services/native/createNativeServices";
import type { DevServices } from "./DevPanel";
import { createFakeBilling } from "./services/fakeBilling";

/** A phone keeps its real services, except for the store. */
export async function prepareServices(): Promise<DevServices> {
  const services = createNativeServices();
  return { ...services, billing: createFakeBilling(services.random) };
}
