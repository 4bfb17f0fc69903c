import { common } from "./common";
import { designSystem } from "./designSystem";
import { errors } from "./errors";
import { formats } from "./formats";
import { forms } from "./forms";
import { more } from "./more";
import { shell } from "./shell";
import { sync } from "./sync";
import { vault } from "./vault";

export const en = {
  common,
  formats,
  forms,
  designSystem,
  errors,
  more,
  shell,
  sync,
  vault,
} as const;
