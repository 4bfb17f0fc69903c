import type { Account } from "../../session/Account";
import { createPerson, updatePerson } from "../calendar/birthdays";
import { DEFAULT_CLOSENESS, getBirthdayFields } from "../people/personFields";
import type { NamedBirthday } from "./importCandidates";

const BATCH_SIZE = 25;

/** Stores names and birthdays only. It yields between batches, so that progress is rendered. */
export async function importPeople(
  account: Account,
  contacts: readonly NamedBirthday[],
  onProgress: (importedCount: number) => void,
): Promise<void> {
  for (let index = 0; index < contacts.length; index += BATCH_SIZE) {
    onProgress(index);
    await new Promise((resolve) => setTimeout(resolve, 0));
    account.writer.batchWrites(() => {
      for (const contact of contacts.slice(index, index + BATCH_SIZE)) {
        importPerson(account, contact);
      }
    });
  }
}

function importPerson(account: Account, { id, name, birthday }: NamedBirthday): void {
  const birthdayFields = birthday ? getBirthdayFields(birthday) : {};
  if (account.replica.getTables().people.has(id)) {
    updatePerson(account, id, birthdayFields);
    return;
  }
  createPerson(
    account,
    { name, relation: "friend", closeness: DEFAULT_CLOSENESS, ...birthdayFields },
    id,
  );
}
