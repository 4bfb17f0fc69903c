import { common } from "./common";
import { formats } from "./formats";

export const en = {
  common,
  formats,
} as const;
