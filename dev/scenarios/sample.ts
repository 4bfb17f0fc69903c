import { linkPartner } from "../sample/linkPartner";
import { seedChat } from "../sample/seedCouple";
import { seedMemories } from "../sample/seedMemories";
import { seedPhotos } from "../sample/seedPhotos";
import { seedSampleAccount } from "../sample/seedSampleAccount";
import { seedVault } from "../sample/seedVault";
import type { Seed, SeedContext } from "../seedContext";

async function seedSample(context: SeedContext): Promise<void> {
  await seedMemories(context, seedSampleAccount(context));
  await seedPhotos(context);
  await seedVault(context);
}

export const scenarios: Record<string, Seed> = {
  empty: () => {},
  sample: seedSample,
  async "sample-couple"(context) {
    seedChat(context, linkPartner(context).userId);
    await seedSample(context);
  },
};
