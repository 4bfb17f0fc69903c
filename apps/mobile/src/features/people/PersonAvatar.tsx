import type { Row } from "@keepdear/api";
import { Avatar, getHueForId } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useParentPhoto } from "../photos/hooks";

type PersonAvatarProps = { person: Row<"people">; size?: number };

export function PersonAvatar({ person, size }: PersonAvatarProps): ReactElement {
  const photo = useParentPhoto("personId", person.id);
  return <Avatar name={person.name} hue={getHueForId(person.id)} size={size} photo={photo} />;
}
