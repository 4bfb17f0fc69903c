import {
  Banner,
  Button,
  EmptyView,
  ListPage,
  type ListSection,
  PageHeading,
  SearchField,
  Stack,
  useSheet,
} from "@keepdear/design-system";
import BookUser from "lucide-react-native/icons/book-user";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackBar } from "../../components/BackBar";
import { useDiscardGuard } from "../../components/useDiscardGuard";
import { matchesQuery } from "../../lib/text";
import type { DeviceContact } from "../../services/contacts";
import { BirthdayEntrySheet } from "./BirthdayEntrySheet";
import { ContactRow } from "./ContactRow";
import { type ReviewEntry, useImportSelection } from "./useImportSelection";

type ContactReviewProps = {
  contacts: readonly DeviceContact[];
  /** Set while the app may read only some of the contacts. */
  onExtendAccess: (() => void) | null;
  onImport(selectedEntries: ReviewEntry[]): void;
};

export function ContactReview(props: ContactReviewProps): ReactElement {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const { entries, hasTypedBirthdays, discardTypedBirthdays, setSelected, setBirthday } =
    useImportSelection(props.contacts);
  const [query, setQuery] = useState("");

  useDiscardGuard(hasTypedBirthdays, discardTypedBirthdays);

  const hasEntries = entries.length > 0;
  const selectedEntries = entries.filter(({ isSelected }) => isSelected);
  const matches = query === "" ? entries : entries.filter(({ name }) => matchesQuery(name, query));

  function createSection(key: "withBirthday" | "withoutBirthday"): ListSection<ReviewEntry> {
    const items = matches.filter(
      ({ status, needsBirthday }) =>
        status !== "stored" && needsBirthday === (key === "withoutBirthday"),
    );
    const areAllSelected = items.every(({ isSelected }) => isSelected);
    const label = t(`contacts.sections.${key}`);
    const actionLabel = t(areAllSelected ? "contacts.selectNone" : "contacts.selectAll");
    const action = {
      label: actionLabel,
      accessibilityLabel: `${actionLabel}: ${label}`,
      onPress: () => setSelected(items, !areAllSelected),
    };
    return { key, label, items, action: items.length > 1 ? action : undefined };
  }

  function openBirthdayEntry(entry: ReviewEntry): void {
    openSheet(() => (
      <BirthdayEntrySheet contact={entry} onSave={(birthday) => setBirthday(entry, birthday)} />
    ));
  }

  return (
    <ListPage
      bar={<BackBar scrolledTitle={t("people.importContacts")} />}
      header={
        <Stack>
          <PageHeading title={t("people.importContacts")} subtitle={t("contacts.privacy")} />
          <Stack gap="md">
            {props.onExtendAccess && (
              <Banner
                message={t("contacts.limited.message")}
                action={{ label: t("contacts.limited.action"), onPress: props.onExtendAccess }}
              />
            )}
            {hasEntries && (
              <SearchField label={t("contacts.search")} value={query} onChangeText={setQuery} />
            )}
          </Stack>
        </Stack>
      }
      sections={[
        createSection("withBirthday"),
        createSection("withoutBirthday"),
        {
          key: "stored",
          label: t("contacts.sections.stored"),
          items: matches.filter(({ status }) => status === "stored"),
        },
      ]}
      getKey={({ id }) => id}
      renderItem={(entry) => (
        <ContactRow
          entry={entry}
          onToggle={() => setSelected([entry], !entry.isSelected)}
          onEnterBirthday={() => openBirthdayEntry(entry)}
        />
      )}
      empty={
        hasEntries ? (
          <EmptyView title={t("people.noMatch", { query: query.trim() })} />
        ) : (
          <EmptyView
            icons={[BookUser]}
            title={t("contacts.emptyTitle")}
            message={t("contacts.emptyMessage")}
          />
        )
      }
      footer={
        hasEntries && (
          <Button
            label={t("contacts.import", { count: selectedEntries.length })}
            isDisabled={selectedEntries.length === 0}
            onPress={() => props.onImport(selectedEntries)}
          />
        )
      }
    />
  );
}
