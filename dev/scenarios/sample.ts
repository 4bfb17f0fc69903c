import { seedMemories } from "../sample/seedMemories";
import { seedPhotos } from "../sample/seedPhotos";
import { seedSampleAccount } from "../sample/seedSampleAccount";
import { seedVault } from "../sample/seedVault";
import type { Seed } from "../seedContext";

export const scenarios: Record<string, Seed> = {
  empty: () => {},
  async sample(context) {
    await seedMemories(context, seedSampleAccount(context));
    await seedPhotos(context);
    await seedVault(context);
  },
};
