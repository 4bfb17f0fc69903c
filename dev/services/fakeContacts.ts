import type {
  ContactsPermission,
  ContactsService,
  DeviceContact,
} from "@keepdear/mobile/src/services/contacts";

export type FakeContacts = ContactsService & {
  setContacts(contacts: DeviceContact[]): void;
  /** The contacts that `extendLimitedAccess` reveals. */
  setHiddenContacts(contacts: DeviceContact[]): void;
  setPermission(permission: ContactsPermission): void;
  /** What the user answers to the permission prompt. The default is `granted`. */
  setPromptAnswer(answer: Exclude<ContactsPermission, "undetermined">): void;
};

export function createFakeContacts(): FakeContacts {
  let contacts: DeviceContact[] = [];
  let hiddenContacts: DeviceContact[] = [];
  let permission: ContactsPermission = "undetermined";
  let promptAnswer: ContactsPermission = "granted";
  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === "undetermined") permission = promptAnswer;
      return permission;
    },
    async listContacts() {
      if (permission === "granted" || permission === "limited") return contacts;
      throw new Error(`Cannot list contacts with permission ${permission}`);
    },
    async extendLimitedAccess() {
      contacts = [...contacts, ...hiddenContacts];
      hiddenContacts = [];
    },
    setContacts(value) {
      contacts = value;
    },
    setHiddenContacts(value) {
      hiddenContacts = value;
    },
    setPermission(value) {
      permission = value;
    },
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
  };
}
