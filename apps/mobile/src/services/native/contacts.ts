import {
  Contact,
  type ContactDate,
  ContactField,
  type ContactsPermissionResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
} from "expo-contacts";
import * as LegacyContacts from "expo-contacts/legacy";
import { Platform } from "react-native";
import { z } from "zod";
import type { ContactsPermission, ContactsService, DeviceContact } from "../contacts";

type AddressBookEntry = { id: string; fullName?: string | null; birthday?: ContactDate | null };

/** "1980-05-12", "19800512" or "--05-12". Some accounts append a time. */
const ANDROID_DATE = /^(?:(\d{4})-?|--)(\d{2})-?(\d{2})/;

// The library's types omit `rawDates`. Its parsed `birthday` turns "--02-29" into 1 March.
const legacyContactSchema = z.object({
  rawDates: z.array(z.object({ type: z.string().nullish(), value: z.string().nullish() })),
});

function toPermission({
  status,
  accessPrivileges,
}: ContactsPermissionResponse): ContactsPermission {
  return accessPrivileges === "limited" ? "limited" : status;
}

function parseAndroidBirthday(contact: LegacyContacts.ExistingContact): ContactDate | null {
  const dates = legacyContactSchema.safeParse(contact).data?.rawDates;
  const match = dates?.find(({ type }) => type === "birthday")?.value?.match(ANDROID_DATE);
  if (!match) return null;
  const [, year, month, day] = match;
  return { year: year ? Number(year) : undefined, month: Number(month), day: Number(day) };
}

async function readAddressBook(): Promise<AddressBookEntry[]> {
  if (Platform.OS === "ios") {
    return Contact.getAllDetails([ContactField.FULL_NAME, ContactField.BIRTHDAY]);
  }
  // Android stores dates as free text, and `ContactField.DATES` rejects the whole query if one of
  // them is malformed. The legacy API returns the text.
  const { data } = await LegacyContacts.getContactsAsync({
    fields: [LegacyContacts.Fields.Birthday],
  });
  const birthdays = new Map(data.map((contact) => [contact.id, parseAndroidBirthday(contact)]));
  const entries = await Contact.getAllDetails([ContactField.FULL_NAME]);
  return entries.map(({ id, fullName }) => ({ id, fullName, birthday: birthdays.get(id) }));
}

function toContact({ id, fullName, birthday }: AddressBookEntry): DeviceContact {
  return {
    id,
    name: fullName?.trim() ?? "",
    birthday: birthday
      ? { year: birthday.year ?? null, month: birthday.month, day: birthday.day }
      : null,
  };
}

export const nativeContacts: ContactsService = {
  getPermission: async () => toPermission(await getPermissionsAsync()),
  requestPermission: async () => toPermission(await requestPermissionsAsync()),
  listContacts: async () => (await readAddressBook()).map(toContact).filter(({ name }) => name),
  async extendLimitedAccess() {
    await Contact.presentAccessPicker();
  },
};
