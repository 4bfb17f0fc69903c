import { auth } from "./auth";
import { calendar } from "./calendar";
import { common } from "./common";
import { designSystem } from "./designSystem";
import { errors } from "./errors";
import { formats } from "./formats";
import { forms } from "./forms";
import { linkImport } from "./linkImport";
import { more } from "./more";
import { shell } from "./shell";
import { sync } from "./sync";
import { vault } from "./vault";
import { wishlist } from "./wishlist";

export const en = {
  auth,
  common,
  calendar,
  designSystem,
  errors,
  formats,
  forms,
  linkImport,
  more,
  shell,
  sync,
  vault,
  wishlist,
} as const;
