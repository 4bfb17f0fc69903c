import { seedSampleAccount } from "../sample/seedSampleAccount";
import type { Seed } from "../seedContext";

export const scenarios: Record<string, Seed> = {
  empty: () => {},
  sample: seedSampleAccount,
};
