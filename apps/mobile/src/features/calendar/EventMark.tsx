import { getHueForId, type Hue, IconTile } from "@keepdear/design-system";
import type { LucideIcon } from "lucide-react-native";
import Cake from "lucide-react-native/icons/cake";
import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import Heart from "lucide-react-native/icons/heart";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { useRow } from "../../sync/hooks";
import { PersonAvatar } from "../people/PersonAvatar";
import type { DateEvent } from "./occurrences";

const TILES_BY_TYPE: Record<DateEvent["type"], { icon: LucideIcon; hue: Hue }> = {
  birthday: { icon: Cake, hue: "rose" },
  anniversary: { icon: Heart, hue: "amber" },
  tradition: { icon: Sparkles, hue: "violet" },
  other: { icon: CalendarHeart, hue: "green" },
};

export function getEventHue(event: DateEvent): Hue {
  return event.personId ? getHueForId(event.personId) : TILES_BY_TYPE[event.type].hue;
}

type EventMarkProps = { event: DateEvent; size?: number; showsPerson?: boolean };

/** The avatar of the event's person, or else the tile of its type. */
export function EventMark({ event, size, showsPerson = true }: EventMarkProps): ReactElement {
  const person = useRow("people", event.personId);
  if (person && showsPerson) return <PersonAvatar person={person} size={size} />;
  return <IconTile {...TILES_BY_TYPE[event.type]} size={size} />;
}
