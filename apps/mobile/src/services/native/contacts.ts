import {
  Contact,
  type ContactDate,
  ContactField,
  type ContactsPermissionResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
} from "expo-contacts";
import { Platform } from "react-native";
import type { ContactsPermission, ContactsService, DeviceContact } from "../contacts";

type AddressBookEntry = { id: string; fullName?: string | null; birthday?: ContactDate | null };

function toPermission({
  status,
  accessPrivileges,
}: ContactsPermissionResponse): ContactsPermission {
  return accessPrivileges === "limited" ? "limited" : status;
}

/** iOS has a birthday field. Android keeps the birthday among the labelled dates. */
async function readAddressBook(): Promise<AddressBookEntry[]> {
  if (Platform.OS === "ios") {
    return Contact.getAllDetails([ContactField.FULL_NAME, ContactField.BIRTHDAY]);
  }
  const entries = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.DATES]);
  return entries.map(({ id, fullName, dates }) => ({
    id,
    fullName,
    birthday: dates?.find(({ label }) => label === "birthday")?.date,
  }));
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
