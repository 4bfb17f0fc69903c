import { common } from "./common";
import { formats } from "./formats";
import { forms } from "./forms";

export const en = {
  common,
  formats,
  forms,
} as const;
