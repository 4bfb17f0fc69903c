import fc from "fast-check";
import { addMonths, getWeekday } from "../../lib/calendarDate";
import { getMonthEnd, listWeeks } from "./months";

test("the weeks of any month start on the first weekday and hold its first and last day", () => {
  const monthStarts = fc.nat(240).map((monthCount) => addMonths("2020-01-01", monthCount));
  fc.assert(
    fc.property(monthStarts, fc.nat(6), (monthStart, firstWeekday) => {
      const weeks = listWeeks(monthStart, firstWeekday);
      for (const [weekStart] of weeks) expect(getWeekday(weekStart)).toBe(firstWeekday);
      expect(weeks.at(0)).toContain(monthStart);
      expect(weeks.at(-1)).toContain(getMonthEnd(monthStart));
    }),
    { seed: 7, numRuns: 100 },
  );
});
