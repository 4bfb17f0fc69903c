import {
  Button,
  getHueForId,
  IconTile,
  Row,
  RowGroup,
  SearchField,
  SkeletonRows,
  Stack,
  Text,
} from "@keepdear/design-system";
import Gift from "lucide-react-native/icons/gift";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { matchesQuery } from "../../lib/text";
import { useIsFirstLoad, useRows } from "../../sync/hooks";
import { PersonAvatar } from "../people/PersonAvatar";
import { usePeople } from "../people/usePeople";

const MAX_PERSON_COUNT = 12;

/** `name` completes the sentence "Saved to …". A null `wishlistId` creates the first list. */
export type Destination = { name: string } & (
  | { kind: "wish"; wishlistId: string | null }
  | { kind: "idea"; personId: string | null }
  | { kind: "like"; personId: string }
);

type DestinationListProps = {
  kind: Destination["kind"];
  onSelect(destination: Destination): void;
};

/** The wishlists, or the closest people, each with its own Save button. */
export function DestinationList({ kind, onSelect }: DestinationListProps): ReactElement {
  const { t } = useTranslation();
  const wishlists = useRows("wishlists");
  const people = usePeople();
  const [query, setQuery] = useState("");
  if (useIsFirstLoad()) return <SkeletonRows rowCount={2} />;

  function renderRow(key: string, title: string, leading: ReactNode, destination: Destination) {
    const saveButton = (
      <Button
        variant="tinted"
        label={t("common.save")}
        accessibilityLabel={t("linkImport.share.saveTo", { destination: destination.name })}
        onPress={() => onSelect(destination)}
      />
    );
    return <Row key={key} title={title} leading={leading} trailingControl={saveButton} />;
  }

  if (kind === "wish") {
    const lists =
      wishlists.length > 0 ? wishlists : [{ id: null, title: t("wishlist.defaultTitle") }];
    return (
      <RowGroup>
        {lists.map(({ id, title }) =>
          renderRow(id ?? title, title, <IconTile icon={Gift} hue={getHueForId(id ?? title)} />, {
            kind,
            wishlistId: id,
            name: title,
          }),
        )}
      </RowGroup>
    );
  }

  const closestPeople = people
    .filter((person) => matchesQuery(person.name, query))
    .sort((first, second) => second.closeness - first.closeness)
    .slice(0, MAX_PERSON_COUNT);
  return (
    <Stack gap="sm">
      {people.length > MAX_PERSON_COUNT && (
        <SearchField
          label={t("linkImport.share.findPerson")}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <RowGroup>
        {kind === "idea" &&
          renderRow(
            "idea-bank",
            t("linkImport.share.noPerson"),
            <IconTile icon={Lightbulb} hue="amber" />,
            {
              kind,
              personId: null,
              name: t("linkImport.share.destinations.ideaBank"),
            },
          )}
        {closestPeople.map((person) =>
          renderRow(person.id, person.name, <PersonAvatar person={person} />, {
            kind,
            personId: person.id,
            name: t(`linkImport.share.destinations.${kind}`, { name: person.name }),
          }),
        )}
      </RowGroup>
      {kind === "like" && people.length === 0 && (
        <Text tone="secondary">{t("linkImport.share.noPeople")}</Text>
      )}
    </Stack>
  );
}
