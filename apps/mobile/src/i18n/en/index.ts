import { auth } from "./auth";
import { calendar } from "./calendar";
import { chat } from "./chat";
import { common } from "./common";
import { connectionMap } from "./connectionMap";
import { contacts } from "./contacts";
import { couple } from "./couple";
import { designSystem } from "./designSystem";
import { errors } from "./errors";
import { formats } from "./formats";
import { forms } from "./forms";
import { gifts } from "./gifts";
import { goals } from "./goals";
import { guestWishlist } from "./guestWishlist";
import { home } from "./home";
import { linkImport } from "./linkImport";
import { memories } from "./memories";
import { more } from "./more";
import { paywall } from "./paywall";
import { people } from "./people";
import { photos } from "./photos";
import { preferences } from "./preferences";
import { reminders } from "./reminders";
import { search } from "./search";
import { settings } from "./settings";
import { sharing } from "./sharing";
import { shell } from "./shell";
import { sync } from "./sync";
import { tasks } from "./tasks";
import { vault } from "./vault";
import { wishlist } from "./wishlist";

export const en = {
  auth,
  calendar,
  chat,
  common,
  connectionMap,
  contacts,
  couple,
  designSystem,
  errors,
  formats,
  forms,
  gifts,
  goals,
  guestWishlist,
  home,
  linkImport,
  memories,
  more,
  paywall,
  people,
  photos,
  preferences,
  reminders,
  search,
  settings,
  sharing,
  shell,
  sync,
  tasks,
  vault,
  wishlist,
} as const;
