import { createNativeServices } from "@keepdear/mobile/src/services/native/createNativeServices";
import type { Services } from "@keepdear/mobile/src/services/services";
import { createFakeBilling } from "./services/fakeBilling";

/** A phone keeps its real services, except for the store. */
export async function prepareServices(): Promise<Services> {
  const services = createNativeServices();
  return { ...services, billing: createFakeBilling(services.random) };
}
