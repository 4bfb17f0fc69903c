import { i18n } from "../i18n/i18n";
import { createFormatters } from "./formatters";

const { formatRelativeDate, formatDueDate } = createFormatters("en-GB", "2027-01-10", i18n.t);

test.each([
  ["2026-12-24", "24 December 2026"],
  ["2027-01-09", "Yesterday"],
  ["2027-01-10", "Today"],
  ["2027-01-11", "Tomorrow"],
  ["2027-01-16", "Saturday"],
  ["2027-01-17", "17 January"],
])("words %s relative to 10 January 2027 as %s", (date, expected) => {
  expect(formatRelativeDate(date)).toBe(expected);
});

test.each([
  ["2027-01-08", "2 days overdue"],
  ["2027-01-09", "1 day overdue"],
  ["2027-01-10", "Today"],
])("words the due date %s as %s", (date, expected) => {
  expect(formatDueDate(date)).toBe(expected);
});
