/** With `limited`, iOS exposes only the contacts that the user has selected. */
export type ContactsPermission = "undetermined" | "granted" | "limited" | "denied";

export type ContactBirthday = {
  /** As the address book stores it, so it can be 1604, Apple's marker for an unknown year. */
  year: number | null;
  /** 1 to 12. */
  month: number;
  day: number;
};

export type DeviceContact = { id: string; name: string; birthday: ContactBirthday | null };

export type ContactsService = {
  getPermission(): Promise<ContactsPermission>;
  requestPermission(): Promise<ContactsPermission>;
  /** Returns every accessible contact that has a name. */
  listContacts(): Promise<DeviceContact[]>;
  /** Opens the system picker that extends `limited` access, and resolves when it closes. */
  extendLimitedAccess(): Promise<void>;
};
