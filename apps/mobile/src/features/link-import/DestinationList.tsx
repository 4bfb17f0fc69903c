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

type SelectionProps = { onSelect(destination: Destination): void };

/** The wishlists, or the closest people, each with its own Save button. */
export function DestinationList({
  kind,
  onSelect,
}: SelectionProps & Pick<Destination, "kind">): ReactElement {
  if (useIsFirstLoad()) return <SkeletonRows rowCount={2} />;
  if (kind === "wish") return <WishlistDestinations onSelect={onSelect} />;
  return <PersonDestinations kind={kind} onSelect={onSelect} />;
}

function WishlistDestinations({ onSelect }: SelectionProps): ReactElement {
  const { t } = useTranslation();
  const wishlists = useRows("wishlists");
  const lists =
    wishlists.length > 0 ? wishlists : [{ id: null, title: t("wishlist.defaultTitle") }];
  return (
    <RowGroup>
      {lists.map(({ id, title }) => (
        <DestinationRow
          key={id}
          title={title}
          leading={<IconTile icon={Gift} hue={getHueForId(id ?? title)} />}
          destination={{ kind: "wish", wishlistId: id, name: title }}
          onSelect={onSelect}
        />
      ))}
    </RowGroup>
  );
}

function PersonDestinations({
  kind,
  onSelect,
}: SelectionProps & { kind: "idea" | "like" }): ReactElement {
  const { t } = useTranslation();
  const people = usePeople();
  const [query, setQuery] = useState("");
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
        {kind === "idea" && (
          <DestinationRow
            title={t("linkImport.share.noPerson")}
            leading={<IconTile icon={Lightbulb} hue="amber" />}
            destination={{
              kind,
              personId: null,
              name: t("linkImport.share.destinations.ideaBank"),
            }}
            onSelect={onSelect}
          />
        )}
        {closestPeople.map((person) => (
          <DestinationRow
            key={person.id}
            title={person.name}
            leading={<PersonAvatar person={person} />}
            destination={{
              kind,
              personId: person.id,
              name: t(`linkImport.share.destinations.${kind}`, { name: person.name }),
            }}
            onSelect={onSelect}
          />
        ))}
      </RowGroup>
      {kind === "like" && people.length === 0 && (
        <Text tone="secondary">{t("linkImport.share.noPeople")}</Text>
      )}
    </Stack>
  );
}

type DestinationRowProps = SelectionProps & {
  title: string;
  leading: ReactNode;
  destination: Destination;
};

function DestinationRow({ destination, onSelect, ...rowProps }: DestinationRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      {...rowProps}
      trailingControl={
        <Button
          variant="tinted"
          label={t("common.save")}
          accessibilityLabel={t("linkImport.share.saveTo", { destination: destination.name })}
          onPress={() => onSelect(destination)}
        />
      }
    />
  );
}
