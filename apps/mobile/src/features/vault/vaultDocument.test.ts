import { getExpiryStatus } from "./vaultDocument";

test.each([
  [null, "none"],
  ["2027-01-09", "expired"],
  ["2027-01-10", "expiring"],
  ["2027-04-10", "expiring"],
  ["2027-04-11", "valid"],
])("on 2027-01-10 an expiry of %s has the status %s", (expiry, expectedStatus) => {
  expect(getExpiryStatus(expiry, "2027-01-10")).toBe(expectedStatus);
});
