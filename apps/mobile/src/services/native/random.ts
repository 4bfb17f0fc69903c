import { getRandomBytesAsync, randomUUID } from "expo-crypto";
import type { RandomService } from "../random";

// The synchronous `getRandomBytes` can fall back to `Math.random` in a development build.
export const nativeRandom: RandomService = {
  createUuid: randomUUID,
  getBytes: getRandomBytesAsync,
};
