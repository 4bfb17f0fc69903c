import type { Row as StoredRow } from "@keepdear/api";
import { Row } from "@keepdear/design-system";
import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { ClosenessRating } from "./ClosenessRating";
import { PersonAvatar } from "./PersonAvatar";
import { usePersonMenu } from "./usePersonMenu";
import { usePersonSummary } from "./usePersonSummary";

/** A press opens the person, and a long press their menu. */
export const PersonRow = memo(function PersonRow({
  person,
}: {
  person: StoredRow<"people">;
}): ReactElement {
  const openMenu = usePersonMenu(person);
  return (
    <Row
      title={person.name}
      subtitle={usePersonSummary(person)}
      leading={<PersonAvatar person={person} />}
      trailing={<ClosenessRating level={person.closeness} />}
      onPress={() => router.push(`/people/${person.id}`)}
      onLongPress={openMenu}
    />
  );
});
