import type { SeedContext } from "../seedContext";
import { seedGoals } from "./seedGoals";
import { seedOccasions } from "./seedOccasions";
import { type SamplePeople, seedPeople } from "./seedPeople";
import { seedWishlist } from "./seedWishlist";

/** Fills every solo screen. Dates are relative to today. */
export function seedSampleAccount({ seeder }: SeedContext): SamplePeople {
  const people = seedPeople(seeder);
  seedOccasions(seeder, people);
  seedGoals(seeder);
  seedWishlist(seeder);
  return people;
}
