import fc from "fast-check";
import { addDays } from "../../lib/calendarDate";
import { getReminderInstant } from "./reminderTime";

const dates = fc.nat(3_000).map((dayCount) => addDays("2026-01-01", dayCount));

test.each([
  "Pacific/Pago_Pago",
  "America/Los_Angeles",
  "Europe/Berlin",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
])("a reminder in %s is at 09:00 on its own date", (timeZone) => {
  const wallClock = new Intl.DateTimeFormat("sv-SE", {
    timeZone,
    dateStyle: "short",
    timeStyle: "short",
  });
  fc.assert(
    fc.property(dates, (date) => {
      expect(wallClock.format(getReminderInstant(date, timeZone))).toBe(`${date} 09:00`);
    }),
    { seed: 900, numRuns: 200, examples: [["2027-03-14"], ["2027-10-31"], ["2027-11-07"]] },
  );
});
