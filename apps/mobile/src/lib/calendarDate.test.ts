import fc from "fast-check";
import {
  addDays,
  addMonths,
  countDaysBetween,
  createDate,
  formatCalendarDate,
  getDateInTimeZone,
  getDateParts,
  getWallClockMs,
  getWeekday,
  isCalendarDate,
  setYear,
} from "./calendarDate";

const PROPERTY_OPTIONS = { seed: 20270119, numRuns: 200 };
const dates = fc.nat(80_000).map((dayCount) => addDays("1900-01-01", dayCount));

describe("calendar date arithmetic", () => {
  test("counts the days that were added", () => {
    fc.assert(
      fc.property(dates, fc.integer({ min: -5000, max: 5000 }), (date, dayCount) => {
        expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("rebuilds any date from its parts", () => {
    fc.assert(
      fc.property(dates, (date) => {
        expect(createDate(getDateParts(date))).toBe(date);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("moves 29 February to 28 February in a common year", () => {
    expect(setYear("2000-02-29", 2027)).toBe("2027-02-28");
  });

  test("ends an added month on its last day", () => {
    expect(addMonths("2027-01-31", 1)).toBe("2027-02-28");
  });

  test("numbers the weekdays from Sunday", () => {
    expect(getWeekday("2027-01-10")).toBe(0);
  });

  test.each(["2027-02-29", "2027-1-9", "19 January", ""])("rejects %j as a date", (text) => {
    expect(isCalendarDate(text)).toBe(false);
  });
});

describe("getDateInTimeZone", () => {
  test.each([
    ["Pacific/Pago_Pago", "2027-07-11"],
    ["Europe/London", "2027-07-12"],
    ["Pacific/Kiritimati", "2027-07-13"],
  ])("reads one instant in %s as %s", (timeZone, expected) => {
    expect(getDateInTimeZone(new Date("2027-07-12T10:30:00Z"), timeZone)).toBe(expected);
  });
});

describe("getWallClockMs", () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ["7/12/2027, 12:30\u202fAM", "2027-07-12T00:30Z"],
    ["7/12/2027, 12:30 PM", "2027-07-12T12:30Z"],
    ["7/12/2027, 9:05 PM", "2027-07-12T21:05Z"],
    ["7/12/2027, 21:05", "2027-07-12T21:05Z"],
    ["7/12/2027, 12:30", "2027-07-12T12:30Z"],
  ])("reads the platform's text %s as %s", (text, expected) => {
    jest.spyOn(Intl.DateTimeFormat.prototype, "format", "get").mockReturnValue(() => text);

    expect(getWallClockMs(0, "UTC")).toBe(Date.parse(expected));
  });
});

describe("formatCalendarDate", () => {
  test.each([
    ["dayMonth", "en-GB", "19 January"],
    ["dayMonth", "en-US", "January 19"],
    ["dayMonthYear", "de-DE", "19. Januar 2027"],
    ["weekdayDayMonth", "en-GB", "Tuesday 19 January"],
    ["monthYear", "en-GB", "January 2027"],
  ] as const)("formats the %s style in %s as %s", (style, locale, expected) => {
    expect(formatCalendarDate("2027-01-19", style, locale)).toBe(expected);
  });

  test("keeps the Gregorian year in a locale with another default calendar", () => {
    expect(formatCalendarDate("2027-01-19", "monthYear", "th-TH")).toContain("2027");
  });
});
