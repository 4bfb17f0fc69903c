import { groupDocuments, needsRenewal, type VaultDocument } from "./vaultDocument";

const TODAY = "2027-01-10";

function createDocument(title: string, expiry: string | null): VaultDocument {
  return { id: title, title, type: "other", expiry, files: [] };
}

test.each([
  [null, false],
  ["2027-01-09", true],
  ["2027-04-10", true],
  ["2027-04-11", false],
])("on 2027-01-10 an expiry of %s needs renewal: %s", (expiry, expectedResult) => {
  expect(needsRenewal(expiry, TODAY)).toBe(expectedResult);
});

test("documents that need renewal are ordered by expiry and the others by title", () => {
  const documents = [
    createDocument("Will", null),
    createDocument("Car", "2027-02-01"),
    createDocument("lease", "2030-01-01"),
    createDocument("Visa", "2026-12-01"),
  ];

  expect(groupDocuments(documents, TODAY)).toMatchObject({
    dueDocuments: [{ title: "Visa" }, { title: "Car" }],
    otherDocuments: [{ title: "lease" }, { title: "Will" }],
  });
});
