import { setUpDevices } from "@keepdear/dev/testing/setUpDevices";
import type { TestDevice } from "@keepdear/dev/testing/TestDevice";
import {
  createDateEvent,
  createPerson,
  deleteDateEvent,
  updateDateEvent,
  updatePerson,
} from "./birthdays";

const fixture = setUpDevices();
const MUM = { name: "Mum", relation: "parent", closeness: 5 } as const;
const BIRTHDAY = "1967-01-19";

async function createDeviceWithBirthday() {
  const device = await fixture.createDevice();
  const person = createPerson(device.account, { ...MUM, birthday: BIRTHDAY });
  return { device, person, event: getOnlyEvent(device) };
}

function getOnlyEvent(device: TestDevice) {
  const [event, ...otherEvents] = device.listRows("date-events");
  if (!event || otherEvents.length > 0) throw new Error("Expected exactly one date event");
  return event;
}

async function createCoupleWithSharedPerson() {
  const owner = await fixture.createDevice();
  const partner = await fixture.createDevice("jo@keepdear.example");
  fixture.server.linkCouple(owner.account.userId, partner.account.userId, "monthly");
  const person = createPerson(owner.account, { ...MUM, birthday: BIRTHDAY, visibility: "shared" });
  await jest.advanceTimersByTimeAsync(10);
  return { owner, partner, person };
}

test("a new person's birthday becomes a yearly event", async () => {
  const { person, event } = await createDeviceWithBirthday();

  expect(event).toMatchObject({
    personId: person.id,
    title: "Mum's birthday",
    date: BIRTHDAY,
    repeatsYearly: true,
  });
});

test("changing the person's birthday moves the event", async () => {
  const { device, person } = await createDeviceWithBirthday();

  updatePerson(device.account, person.id, { birthday: "2000-03-01", birthYearKnown: false });

  expect(getOnlyEvent(device)).toMatchObject({ date: "2000-03-01", yearKnown: false });
});

test("clearing the person's birthday deletes the event", async () => {
  const { device, person } = await createDeviceWithBirthday();

  updatePerson(device.account, person.id, { birthday: null });

  expect(device.listRows("date-events")).toEqual([]);
});

test("the default title follows a renamed person", async () => {
  const { device, person } = await createDeviceWithBirthday();

  updatePerson(device.account, person.id, { name: "Mother" });

  expect(getOnlyEvent(device).title).toBe("Mother's birthday");
});

test("a title that the user wrote survives a rename", async () => {
  const { device, person, event } = await createDeviceWithBirthday();
  updateDateEvent(device.account, event.id, { title: "The big day" });

  updatePerson(device.account, person.id, { name: "Mother" });

  expect(getOnlyEvent(device).title).toBe("The big day");
});

test("a new birthday event sets the person's birthday", async () => {
  const device = await fixture.createDevice();
  const { id: personId } = createPerson(device.account, MUM);

  const fields = { title: "Mum", type: "birthday", date: BIRTHDAY, repeatsYearly: true } as const;
  createDateEvent(device.account, { ...fields, personId });

  expect(device.listRows("people")).toMatchObject([{ birthday: BIRTHDAY }]);
});

test("moving the event changes the person's birthday", async () => {
  const { device, event } = await createDeviceWithBirthday();

  updateDateEvent(device.account, event.id, { date: "1967-01-20" });

  expect(device.listRows("people")).toMatchObject([{ birthday: "1967-01-20" }]);
});

test("deleting the event clears the person's birthday", async () => {
  const { device, event } = await createDeviceWithBirthday();

  deleteDateEvent(device.account, event);

  expect(device.listRows("people")).toMatchObject([{ birthday: null }]);
});

test("a new birthday does not overwrite an event that became another kind of date", async () => {
  const { device, person, event } = await createDeviceWithBirthday();
  updateDateEvent(device.account, event.id, { type: "tradition" });

  updatePerson(device.account, person.id, { birthday: "1967-06-01" });

  const types = device.listRows("date-events").map(({ type }) => type);
  expect(types.sort()).toEqual(["birthday", "tradition"]);
});

test("two offline phones create one birthday event", async () => {
  const phones = [await fixture.createDevice(), await fixture.createDevice()] as const;
  const person = createPerson(phones[0].account, MUM);
  await jest.advanceTimersByTimeAsync(10);
  for (const phone of phones) phone.services.network.setOnline(false);

  for (const phone of phones) updatePerson(phone.account, person.id, { birthday: BIRTHDAY });
  for (const phone of phones) phone.services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(10);

  expect(fixture.server.listRows("date-events")).toHaveLength(1);
});

test("the user's own profile gets no birthday event", async () => {
  const device = await fixture.createDevice();

  createPerson(device.account, { ...MUM, birthday: BIRTHDAY, isProfile: true });

  expect(device.listRows("date-events")).toEqual([]);
});

test("deleting one's own event leaves the birthday of the partner's person", async () => {
  const { partner, person } = await createCoupleWithSharedPerson();
  updatePerson(partner.account, person.id, { birthday: BIRTHDAY });

  deleteDateEvent(partner.account, getOnlyEvent(partner));

  expect(partner.listRows("people")).toMatchObject([{ birthday: BIRTHDAY }]);
});

test("the partner's edit of a birthday moves the shared event", async () => {
  const { owner, partner, person } = await createCoupleWithSharedPerson();
  updateDateEvent(owner.account, getOnlyEvent(owner).id, { visibility: "shared" });
  await jest.advanceTimersByTimeAsync(10);

  updatePerson(partner.account, person.id, { birthday: "1967-01-20" });
  await jest.advanceTimersByTimeAsync(10);

  expect(getOnlyEvent(owner).date).toBe("1967-01-20");
});

test("editing a private event's reminder keeps the partner's correction of the birthday", async () => {
  const { owner, partner, person } = await createCoupleWithSharedPerson();
  updatePerson(partner.account, person.id, { birthday: "1967-01-20" });
  await jest.advanceTimersByTimeAsync(10);

  updateDateEvent(owner.account, getOnlyEvent(owner).id, { reminderDays: 3 });

  expect(owner.listRows("people")).toMatchObject([{ birthday: "1967-01-20" }]);
});
