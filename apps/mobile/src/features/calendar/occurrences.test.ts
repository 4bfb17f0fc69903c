import { ROW_DEFAULTS } from "@keepdear/api";
import fc from "fast-check";
import { addDays, countDaysBetween, getDateInTimeZone } from "../../lib/calendarDate";
import {
  type DateEvent,
  findPersonsNextOccurrence,
  getAge,
  getCountdown,
  getNearestOccurrence,
  getNextOccurrence,
  getPreviousOccurrence,
} from "./occurrences";

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 100 };
const TIME_ZONES = ["Pacific/Pago_Pago", "America/Toronto", "Europe/Berlin", "Pacific/Kiritimati"];

function createEvent(date: string, fields: Partial<DateEvent> = {}): DateEvent {
  const metadata = { id: date, ownerId: "owner", createdAt: "", updatedAt: "" };
  const content = { title: date, type: "birthday", date, repeatsYearly: true } as const;
  return { ...ROW_DEFAULTS["date-events"], ...metadata, ...content, ...fields };
}

const yearlyEvents = fc.nat(30_000).map((dayCount) => createEvent(addDays("1940-01-01", dayCount)));
const instants = fc.date({
  min: new Date("2026-01-01T00:00:00Z"),
  max: new Date("2040-01-01T00:00:00Z"),
  noInvalidDate: true,
});

test.each([
  ["2027-02-01", "2027-02-28", 27],
  ["2027-03-01", "2028-02-29", 365],
])("29 February, seen on %s, is next on %s", (today, expectedDate, expectedCountdown) => {
  const event = createEvent("2000-02-29", { yearKnown: false });

  expect(getNextOccurrence(event, today)).toBe(expectedDate);
  expect(getCountdown(event, today)).toBe(expectedCountdown);
});

test.each([
  ["2027-05-19", 1, 35],
  ["2027-05-20", 0, 35],
  ["2027-05-21", 365, 36],
])("on %s, a person born 1992-05-20 is %i days from turning %i", (today, countdown, age) => {
  const event = createEvent("1992-05-20");

  expect(getCountdown(event, today)).toBe(countdown);
  expect(getAge(event, addDays(today, countdown))).toBe(age);
});

test("a birthday without a year has no age", () => {
  expect(getAge(createEvent("2000-05-20", { yearKnown: false }), "2027-05-20")).toBeNull();
});

test("a past date that does not repeat has no next occurrence", () => {
  const event = createEvent("2027-01-09", { repeatsYearly: false });

  expect(getNextOccurrence(event, "2027-01-10")).toBeNull();
});

test("a yearly date does not occur before its first year", () => {
  expect(getNextOccurrence(createEvent("2029-06-01"), "2027-01-10")).toBe("2029-06-01");
});

test("a gift given in late December belongs to the birthday on 2 January", () => {
  expect(getNearestOccurrence(createEvent("1990-01-02"), "2026-12-28")).toBe("2027-01-02");
});

test("a person's next date is the soonest of their own", () => {
  const events = [
    createEvent("1990-01-11", { personId: "dad" }),
    createEvent("1990-01-05", { personId: "mum" }),
    createEvent("1990-03-01", { personId: "mum" }),
  ];

  expect(findPersonsNextOccurrence(events, "mum", "2027-01-10")?.date).toBe("2027-03-01");
});

describe.each(TIME_ZONES)("in %s", (timeZone) => {
  const todays = instants.map((instant) => getDateInTimeZone(instant, timeZone));

  test("today lies after the previous occurrence and not after the next", () => {
    fc.assert(
      fc.property(yearlyEvents, todays, (event, today) => {
        const previousDate = String(getPreviousOccurrence(event, today));
        const nextDate = String(getNextOccurrence(event, today));
        expect(previousDate < today && today <= nextDate).toBe(true);
        expect([365, 366]).toContain(countDaysBetween(previousDate, nextDate));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("the countdown falls by one a day until it reaches 0", () => {
    fc.assert(
      fc.property(yearlyEvents, todays, (event, today) => {
        const countdown = Number(getCountdown(event, today));
        fc.pre(countdown > 0);
        expect(getCountdown(event, addDays(today, 1))).toBe(countdown - 1);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("a day within half a year of an occurrence belongs to it", () => {
    const dayOffsets = fc.integer({ min: -182, max: 182 });
    fc.assert(
      fc.property(yearlyEvents, todays, dayOffsets, (event, today, dayOffset) => {
        const nextDate = String(getNextOccurrence(event, today));
        expect(getNearestOccurrence(event, addDays(nextDate, dayOffset))).toBe(nextDate);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
