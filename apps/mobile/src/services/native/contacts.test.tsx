import { nativeContacts } from "./contacts";

jest.mock("expo-contacts", () => {
  const birthday = { month: 7, day: 12 };
  const dates = [
    { label: "anniversary", date: { year: 2015, month: 2, day: 2 } },
    { label: "birthday", date: birthday },
  ];
  return {
    ContactField: { FULL_NAME: "fullName", BIRTHDAY: "birthday", DATES: "dates" },
    getPermissionsAsync: async () => ({ status: "granted", accessPrivileges: "limited" }),
    Contact: {
      getAllDetails: async (fields: string[]) => [
        { id: "1", fullName: "Nina ", ...(fields.includes("birthday") ? { birthday } : { dates }) },
        { id: "2", fullName: null },
      ],
    },
  };
});

test("named contacts are listed with their birthday", async () => {
  expect(await nativeContacts.listContacts()).toEqual([
    { id: "1", name: "Nina", birthday: { year: null, month: 7, day: 12 } },
  ]);
});

test("access to selected contacts is reported as limited", async () => {
  expect(await nativeContacts.getPermission()).toBe("limited");
});
