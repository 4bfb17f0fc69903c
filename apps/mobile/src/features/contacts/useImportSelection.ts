import { useMemo, useState } from "react";
import { useToday } from "../../lib/useToday";
import type { DeviceContact } from "../../services/contacts";
import { useAccount } from "../../session/SessionContext";
import { useTable } from "../../sync/hooks";
import { type Birthday, getBirthday } from "../calendar/birthdays";
import { usePeople } from "../people/usePeople";
import { type ImportCandidate, listImportCandidates, mergeContacts } from "./importCandidates";

export type ReviewEntry = ImportCandidate & {
  isSelected: boolean;
  /** The address book has no birthday, so `birthday` is null or was typed. */
  needsBirthday: boolean;
};

type ImportSelection = {
  entries: ReviewEntry[];
  hasTypedBirthdays: boolean;
  discardTypedBirthdays(): void;
  setSelected(entries: readonly ReviewEntry[], isSelected: boolean): void;
  /** Also selects `entry`. */
  setBirthday(entry: ReviewEntry, birthday: Birthday): void;
};

/** The user's choices, laid over the comparison of `contacts` with their people. */
export function useImportSelection(contacts: readonly DeviceContact[]): ImportSelection {
  const { userId } = useAccount();
  const today = useToday();
  const people = usePeople();
  const events = useTable("date-events");
  const [choicesById, setChoicesById] = useState<ReadonlyMap<string, boolean>>(new Map());
  const [birthdaysById, setBirthdaysById] = useState<ReadonlyMap<string, Birthday>>(new Map());

  const mergedContacts = useMemo(
    () => mergeContacts(contacts, { userId, today }),
    [contacts, userId, today],
  );
  const candidates = useMemo(() => {
    const storedPeople = people.map((person) => ({
      id: person.id,
      name: person.name,
      birthday: getBirthday(events, person),
    }));
    return listImportCandidates(mergedContacts, storedPeople);
  }, [mergedContacts, people, events]);

  function setSelected(entries: readonly ReviewEntry[], isSelected: boolean): void {
    const choices = entries.map(({ id }) => [id, isSelected] as const);
    setChoicesById((previous) => new Map([...previous, ...choices]));
  }

  return {
    entries: candidates.map((candidate) => ({
      ...candidate,
      birthday: candidate.birthday ?? birthdaysById.get(candidate.id) ?? null,
      needsBirthday: candidate.birthday === null,
      isSelected:
        candidate.status !== "stored" && (choicesById.get(candidate.id) ?? candidate.isPreselected),
    })),
    hasTypedBirthdays: birthdaysById.size > 0,
    discardTypedBirthdays: () => setBirthdaysById(new Map()),
    setSelected,
    setBirthday(entry, birthday) {
      setBirthdaysById((previous) => new Map(previous).set(entry.id, birthday));
      setSelected([entry], true);
    },
  };
}
