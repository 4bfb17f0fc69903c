import { seedSampleAccount } from "@keepdear/dev/sample/seedSampleAccount";
import { fillField, pickDate, pressControl } from "@keepdear/dev/testing/interactions";
import { advanceTimers, renderApp } from "@keepdear/dev/testing/renderApp";
import { act, screen } from "@testing-library/react-native";
import { i18n } from "../../i18n/i18n";

async function fillNewDate(title, date) {
  await pressControl("Add a date");
  await fillField("Title", title);
  await pressControl("Date");
  await pickDate(date);
}

async function save() {
  await pressControl("Save");
  await advanceTimers(1_000);
}

test("acceptance check 6: a birthday tomorrow counts 1 day and reminds on the day", async () => {
  const { services } = await renderApp({ path: "/calendar" });

  await fillNewDate("Ada's birthday", "1990-01-11");
  await save();

  expect(await screen.findByText("1 day")).toBeOnTheScreen();
  const [firstReminder] = await services.push.listReminders();
  expect(firstReminder).toMatchObject({
    title: "Ada's birthday",
    at: new Date("2027-01-11T09:00:00Z"),
  });
});

test("a birthday entered with its coming date gets no year of birth", async () => {
  const { server } = await renderApp({ path: "/calendar" });

  await fillNewDate("Ada's birthday", "2027-03-05");
  await save();

  expect(server.listRows("date-events")).toMatchObject([{ date: "2000-03-05", yearKnown: false }]);
});

test("a coming date that is changed into a birthday gets no year of birth", async () => {
  const { server } = await renderApp({
    seed: ({ seeder }) =>
      seeder.addRow("date-events", {
        title: "Ada",
        type: "other",
        date: "2027-03-05",
        repeatsYearly: true,
      }),
    path: ({ id }) => `/dates/${id}`,
  });
  await pressControl("Edit date");

  await pressControl("Birthday", "tab");
  await save();

  expect(server.listRows("date-events")).toMatchObject([{ date: "2000-03-05", yearKnown: false }]);
});

test.each(["Pacific/Pago_Pago", "Pacific/Kiritimati"])(
  "in %s, 12 July survives a sync and a second save",
  async (timeZone) => {
    const app = await renderApp({ path: "/calendar", timeZone });
    await fillNewDate("Ada's birthday", "1990-07-12");
    await save();
    await app.restart(`/dates/${app.server.listRows("date-events")[0].id}`);

    await pressControl("Edit date");
    await fillField("Early reminder", "7");
    await save();

    expect(screen.getByText(/^Monday,? 12 July · Turns 37$/)).toBeOnTheScreen();
    expect(app.server.listRows("date-events")).toMatchObject([
      { date: "1990-07-12", reminderDays: 7 },
    ]);
  },
);

test("a birthday without a title takes its person's name and sets their birthday", async () => {
  const { server } = await renderApp({
    path: "/calendar",
    seed: ({ seeder }) =>
      seeder.addRow("people", { name: "Ada", relation: "friend", closeness: 3 }),
  });
  await fillNewDate("", "1990-01-11");

  await pressControl(/^Person,/);
  await pressControl("Ada", "radio");
  await save();

  expect(server.listRows("date-events")).toMatchObject([{ title: "Ada's birthday" }]);
  expect(server.listRows("people")).toMatchObject([{ birthday: "1990-01-11" }]);
});

test("an empty form shows the errors of both the title and the date", async () => {
  await renderApp({ path: "/calendar" });
  await pressControl("Add a date");

  await save();

  expect(screen.getByText(i18n.t("forms.errors.required"))).toBeOnTheScreen();
  expect(screen.getByText(i18n.t("forms.errors.date"))).toBeOnTheScreen();
});

test("a birthday that moves to another person takes its title and date along", async () => {
  const { server } = await renderApp({
    seed: seedSampleAccount,
    path: ({ mum }) => `/dates/${mum.birthdayEventId}`,
  });
  await pressControl("Edit date");

  await pressControl(/^Person,/);
  await pressControl("Gran", "radio");
  await save();

  expect(screen.getByRole("heading", { name: "Gran turns 60" })).toBeOnTheScreen();
  const birthdays = server.listRows("people").map(({ name, birthday }) => [name, birthday]);
  expect(Object.fromEntries(birthdays)).toMatchObject({ Mum: null, Gran: "1967-01-19" });
});

test("a second birthday for one person is refused", async () => {
  await renderApp({ path: "/calendar", seed: seedSampleAccount });
  await fillNewDate("", "1990-01-11");

  await pressControl(/^Person,/);
  await pressControl("Mum", "radio");
  await save();

  expect(screen.getByText("Mum already has a birthday in your calendar.")).toBeOnTheScreen();
});

test("a reminder more than 90 days ahead is refused", async () => {
  const { server } = await renderApp({ path: "/calendar" });
  await fillNewDate("Ada's birthday", "1990-01-11");

  await fillField("Early reminder", "91");
  await save();

  expect(screen.getByText(/0 to 90/)).toBeOnTheScreen();
  expect(server.listRows("date-events")).toEqual([]);
});

test("a new date starts on the selected day", async () => {
  await renderApp({ path: "/calendar" });

  await pressControl(/ 21 January$/);
  await pressControl("Add a date");

  expect(await screen.findByRole("button", { name: "Date, 21 January 2027" })).toBeOnTheScreen();
});

test("the week starts on the locale's first weekday", async () => {
  await renderApp({ path: "/calendar", locale: { firstWeekday: 0 } });

  const initials = await screen.findAllByText(/^[MTWFS]$/, { includeHiddenElements: true });

  expect(initials.map(({ children }) => children[0]).join("")).toBe("SMTWTFS");
});

test("the next month lists its own dates, and one press returns to today", async () => {
  await renderApp({ path: "/calendar", seed: seedSampleAccount });

  await pressControl("Next month");
  expect(await screen.findByText("Our anniversary")).toBeOnTheScreen();
  await pressControl("Go to today");

  expect(await screen.findByRole("heading", { name: "January 2027" })).toBeOnTheScreen();
});

test("the list keeps a date that has passed", async () => {
  await renderApp({
    path: "/calendar",
    seed: ({ seeder }) =>
      seeder.addRow("date-events", {
        title: "Graduation",
        type: "other",
        date: "2025-07-01",
        repeatsYearly: false,
      }),
  });

  await pressControl("List", "tab");

  expect(await screen.findByRole("heading", { name: "Past" })).toBeOnTheScreen();
  expect(screen.getByText("Graduation")).toBeOnTheScreen();
});

describe("with notifications denied", () => {
  const seed = ({ services }) => services.push.setPermission("denied");

  test("the banner opens the system settings", async () => {
    const { services } = await renderApp({ path: "/calendar", seed });

    await pressControl("Open settings");

    expect(services.browser.systemSettingsCount).toBe(1);
  });

  test("the banner goes when the user returns with permission granted", async () => {
    const { services } = await renderApp({ path: "/calendar", seed });
    await screen.findByText("Open settings");

    await act(() => services.lifecycle.setState("background"));
    services.push.setPermission("granted");
    await act(() => services.lifecycle.setState("active"));
    await advanceTimers(10);

    expect(screen.queryByText("Open settings")).not.toBeOnTheScreen();
  });
});

test("a tapped reminder that launches the app opens its date", async () => {
  await renderApp({
    seed(context) {
      const { mum } = seedSampleAccount(context);
      context.services.push.tapReminder(`/dates/${mum.birthdayEventId}`);
    },
  });

  expect(await screen.findByRole("heading", { name: "Mum turns 60" })).toBeOnTheScreen();
});
