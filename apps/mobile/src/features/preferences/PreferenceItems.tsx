import { Chip, ChipGroup, IconAction, IconTile, Row, RowGroup } from "@keepdear/design-system";
import Link from "lucide-react-native/icons/link";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getDisplayHost, normalizeUrl } from "../../lib/links";
import { useServices } from "../../services/ServicesContext";
import { formatPreference, type Preference, type PreferenceKind } from "./preference";

type ItemProps = { preference: Preference; onEdit?(): void };

type PreferenceItemsProps = {
  kind: PreferenceKind;
  preferences: readonly Preference[];
  onEdit?(preference: Preference): void;
};

const LAYOUTS = {
  allergy: { Group: ChipGroup, Item: PreferenceChip },
  like: { Group: ChipGroup, Item: PreferenceChip },
  dislike: { Group: ChipGroup, Item: PreferenceChip },
  size: { Group: RowGroup, Item: SizeRow },
  link: { Group: RowGroup, Item: LinkRow },
};

/** The preferences of one `kind`. Without `onEdit`, only links can be pressed. */
export function PreferenceItems({ kind, preferences, onEdit }: PreferenceItemsProps): ReactElement {
  const { Group, Item } = LAYOUTS[kind];
  return (
    <Group>
      {preferences.map((preference) => (
        <Item
          key={preference.id}
          preference={preference}
          onEdit={onEdit && (() => onEdit(preference))}
        />
      ))}
    </Group>
  );
}

function PreferenceChip({ preference, onEdit }: ItemProps): ReactElement {
  const tone = preference.kind === "allergy" ? "danger" : "default";
  return <Chip label={formatPreference(preference)} tone={tone} onPress={onEdit} />;
}

function SizeRow({ preference: { label, value }, onEdit }: ItemProps): ReactElement {
  return <Row title={label || value} trailing={label && value ? value : null} onPress={onEdit} />;
}

function LinkRow({ preference, onEdit }: ItemProps): ReactElement {
  const { t } = useTranslation();
  const { browser } = useServices();
  const title = formatPreference(preference);
  const url = normalizeUrl(preference.value);
  return (
    <Row
      role="link"
      title={title}
      subtitle={preference.label ? getDisplayHost(preference.value) : null}
      leading={<IconTile icon={Link} hue="blue" />}
      hasChevron={url !== null && !onEdit}
      trailingControl={
        onEdit && (
          <IconAction
            icon={Pencil}
            tone="secondary"
            label={t("preferences.editLink", { title })}
            onPress={onEdit}
          />
        )
      }
      onPress={url === null ? undefined : () => browser.openLink(url)}
    />
  );
}
