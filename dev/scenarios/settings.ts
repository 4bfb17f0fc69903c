import { linkPartner } from "../sample/linkPartner";
import { seedSampleAccount } from "../sample/seedSampleAccount";
import type { Seed } from "../seedContext";

export const scenarios: Record<string, Seed> = {
  "settings-linked": (context) => {
    linkPartner(context, "lifetime");
    seedSampleAccount(context);
  },
  "settings-notifications-denied": ({ services }) => services.push.setPermission("denied"),
};
