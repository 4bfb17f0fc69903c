import { nativeContacts } from "./contacts";

/** `birthday` is the value on iOS, and `text` the same date as Android stores it. */
const mockContacts = [
  { id: "1", fullName: "Nina ", birthday: { month: 2, day: 29 }, text: "--02-29" },
  { id: "2", fullName: "Sam", birthday: { year: 1980, month: 5, day: 12 }, text: "19800512" },
  { id: "3", fullName: "Alex", birthday: null, text: "some day in May" },
  { id: "4", fullName: null, birthday: null, text: null },
];

jest.mock("expo-contacts", () => ({
  ContactField: { FULL_NAME: "fullName", BIRTHDAY: "birthday" },
  getPermissionsAsync: async () => ({ status: "granted", accessPrivileges: "limited" }),
  Contact: {
    getAllDetails: async (fields: string[]) =>
      mockContacts.map(({ id, fullName, birthday }) => ({
        id,
        fullName,
        ...(fields.includes("birthday") && { birthday }),
      })),
  },
}));

jest.mock("expo-contacts/legacy", () => ({
  Fields: { Birthday: "birthday" },
  getContactsAsync: async () => ({
    data: mockContacts.map(({ id, text }) => ({
      id,
      rawDates: [
        { type: "anniversary", value: "2015-02-02" },
        { type: "birthday", value: text },
      ],
    })),
  }),
}));

test("named contacts are listed with their birthday, or without it if it is malformed", async () => {
  expect(await nativeContacts.listContacts()).toEqual([
    { id: "1", name: "Nina", birthday: { year: null, month: 2, day: 29 } },
    { id: "2", name: "Sam", birthday: { year: 1980, month: 5, day: 12 } },
    { id: "3", name: "Alex", birthday: null },
  ]);
});

test("access to selected contacts is reported as limited", async () => {
  expect(await nativeContacts.getPermission()).toBe("limited");
});
