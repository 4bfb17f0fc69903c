import { setUpDevices } from "@keepdear/dev/testing/setUpDevices";
import fc from "fast-check";
import { addDays } from "../../lib/calendarDate";
import { ReminderScheduler } from "./ReminderScheduler";

const fixture = setUpDevices();
const PARTY = { title: "Party", type: "other", repeatsYearly: false } as const;

function settle(): Promise<void> {
  return jest.advanceTimersByTimeAsync(10);
}

async function launchPhone(timeZone = "Europe/London") {
  const device = await fixture.createDevice();
  const { clock, push } = device.services;
  clock.setNow("2027-01-10T10:00:00Z");
  clock.setTimeZone(timeZone);
  const startScheduler = () => new ReminderScheduler(device.services).watchAccount(device.account);
  const stopScheduler = startScheduler();
  await settle();

  async function listReminders() {
    await settle();
    return push.listReminders();
  }

  return {
    device,
    ...device.services,
    writer: device.account.writer,
    listReminders,
    listTimes: async () => (await listReminders()).map(({ at }) => at.toISOString().slice(0, 16)),
    relaunch() {
      stopScheduler();
      startScheduler();
    },
  };
}

test("a date reminds at 09:00 on both sides of a clock change", async () => {
  const { writer, listTimes } = await launchPhone("Europe/Berlin");

  writer.createRow("date-events", { ...PARTY, date: "2027-10-31", reminderDays: 14 });

  expect(await listTimes()).toEqual(["2027-10-17T07:00", "2027-10-31T08:00"]);
});

test("a yearly date is scheduled through later years", async () => {
  const { writer, listTimes } = await launchPhone();

  writer.createRow("date-events", {
    ...PARTY,
    date: "2000-02-29",
    repeatsYearly: true,
    reminderDays: 0,
  });

  expect((await listTimes()).slice(0, 2)).toEqual(["2027-02-28T09:00", "2028-02-29T09:00"]);
});

test("nothing is scheduled for today once 09:00 has passed", async () => {
  const { writer, listReminders, push } = await launchPhone();
  const scheduleReminder = jest.spyOn(push, "scheduleReminder");

  writer.createRow("date-events", { ...PARTY, date: "2027-01-10" });
  await listReminders();

  expect(scheduleReminder).not.toHaveBeenCalled();
});

describe("with 50 dates created in random order", () => {
  const dayOffsets = Array.from({ length: 50 }, (_, index) => 10 + index * 2);
  const reminderDates = dayOffsets
    .flatMap((offset) => [offset - 1, offset])
    .map((offset) => addDays("2027-01-10", offset));

  async function launchPhoneWithDates() {
    const phone = await launchPhone();
    const permutations = fc.shuffledSubarray(dayOffsets, { minLength: dayOffsets.length });
    for (const offset of fc.sample(permutations, { seed: 64, numRuns: 1 }).flat()) {
      const date = addDays("2027-01-10", offset);
      phone.writer.createRow("date-events", { ...PARTY, date, reminderDays: 1 });
    }
    const listDates = async () => (await phone.listTimes()).map((time) => time.slice(0, 10));
    return { ...phone, listDates };
  }

  test("the earliest 64 reminders are scheduled", async () => {
    const { listDates } = await launchPhoneWithDates();

    expect(await listDates()).toEqual(reminderDates.slice(0, 64));
  });

  test("the early reminder of a distant date is among them", async () => {
    const { writer, listDates } = await launchPhoneWithDates();

    writer.createRow("date-events", { ...PARTY, date: "2027-04-15", reminderDays: 90 });

    expect((await listDates())[0]).toBe("2027-01-15");
  });

  test("only the last one asks the user to open the app", async () => {
    const reminders = await (await launchPhoneWithDates()).listReminders();

    expect(reminders.findIndex(({ body }) => body.includes("Open Keepdear"))).toBe(63);
  });

  test("a later launch refills the schedule", async () => {
    const { clock, push, relaunch, listDates } = await launchPhoneWithDates();
    await settle();
    clock.setNow(`${reminderDates[19]}T12:00:00Z`);
    push.fireDueReminders();

    relaunch();

    expect(await listDates()).toEqual(reminderDates.slice(20, 84));
  });
});

describe("after a move from London to Auckland", () => {
  async function movePhone() {
    const phone = await launchPhone();
    phone.writer.createRow("date-events", { ...PARTY, date: "2027-06-24", reminderDays: 0 });
    await settle();
    phone.clock.setTimeZone("Pacific/Auckland");
    return phone;
  }

  test("the foreground moves the reminder to 09:00 there", async () => {
    const { lifecycle, listTimes } = await movePhone();

    lifecycle.setState("background");
    lifecycle.setState("active");

    expect(await listTimes()).toEqual(["2027-06-23T21:00"]);
  });

  test("an app that stayed open moves the reminder within a minute", async () => {
    const { listTimes } = await movePhone();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await listTimes()).toEqual(["2027-06-23T21:00"]);
  });
});

test("a relaunch leaves unchanged reminders alone", async () => {
  const { writer, push, relaunch } = await launchPhone();
  writer.createRow("date-events", { ...PARTY, date: "2027-06-24" });
  await settle();
  const scheduleReminder = jest.spyOn(push, "scheduleReminder");

  relaunch();
  await settle();

  expect(scheduleReminder).not.toHaveBeenCalled();
});

test("moving a date replaces its reminders", async () => {
  const { writer, listTimes } = await launchPhone();
  const { id } = writer.createRow("date-events", { ...PARTY, date: "2027-02-01", reminderDays: 0 });
  await settle();

  writer.updateRow("date-events", id, { date: "2027-02-02" });

  expect(await listTimes()).toEqual(["2027-02-02T09:00"]);
});

test("open promises and the user's open tasks remind on their due date", async () => {
  const { device, writer, push, listReminders } = await launchPhone();
  const partner = fixture.server.createSession("jo@keepdear.example").user;
  fixture.server.linkCouple(device.account.userId, partner.id, "monthly");
  push.setPermission("granted");

  writer.createRow("promises", { title: "Open promise", dueDate: "2027-02-01" });
  writer.createRow("promises", { title: "Kept promise", dueDate: "2027-02-01", done: true });
  writer.createRow("tasks", { title: "Own task", dueDate: "2027-02-02" });
  writer.createRow("tasks", { title: "Done task", dueDate: "2027-02-02", done: true });
  writer.createRow("tasks", { title: "Jo's task", dueDate: "2027-02-02", assigneeId: partner.id });

  expect((await listReminders()).map(({ title }) => title)).toEqual(["Open promise", "Own task"]);
});

test("the reminder of the partner's promise does not call it the user's", async () => {
  const { device, push, listReminders } = await launchPhone();
  push.setPermission("granted");
  const { account: partner } = await fixture.createDevice("jo@keepdear.example");
  fixture.server.linkCouple(partner.userId, device.account.userId, "monthly");

  partner.writer.createRow("promises", {
    title: "Robe",
    dueDate: "2027-02-01",
    visibility: "shared",
  });
  await settle();

  expect(await listReminders()).toMatchObject([{ title: "Robe", body: "Due today." }]);
});

describe("a date that the partner shared", () => {
  async function launchLinkedPhone() {
    const phone = await launchPhone();
    const partner = await fixture.createDevice("jo@keepdear.example");
    fixture.server.linkCouple(partner.account.userId, phone.device.account.userId, "monthly");
    partner.account.writer.createRow("date-events", {
      ...PARTY,
      date: "2027-06-24",
      visibility: "shared",
    });
    await settle();
    return phone;
  }

  test("reminds the user once it arrives by a pull", async () => {
    const { listReminders } = await launchLinkedPhone();

    expect(await listReminders()).toHaveLength(2);
  });

  test("stops reminding after the couple unlinks", async () => {
    const { device, listReminders } = await launchLinkedPhone();

    fixture.server.unlinkCouple(device.account.userId);

    expect(await listReminders()).toEqual([]);
  });
});

test("permission is asked for once, when the first date is saved", async () => {
  const { writer, push } = await launchPhone();
  push.setPromptAnswer("denied");
  expect(push.getPromptCount()).toBe(0);

  writer.createRow("date-events", { ...PARTY, date: "2027-06-24" });
  await settle();

  expect(push.getPromptCount()).toBe(1);
});

test("signing out clears the schedule", async () => {
  const { device, writer, listReminders } = await launchPhone();
  writer.createRow("date-events", { ...PARTY, date: "2027-06-24" });
  expect(await listReminders()).toHaveLength(2);

  await Promise.all([device.sessions.signOut(), settle()]);

  expect(await listReminders()).toEqual([]);
});
