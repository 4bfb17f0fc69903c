import { networkTransport } from "@keepdear/api";
import { Button, useSheet } from "@keepdear/design-system";
import { createFakeServices } from "@keepdear/dev/services/createFakeServices";
import { fillField, pickDate, pressControl, setSwitch } from "@keepdear/dev/testing/interactions";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { z } from "zod";
import { ServicesProvider } from "../services/ServicesContext";
import { AppearanceProvider } from "../shell/AppearanceProvider";
import {
  FormMoneyField,
  FormPartialDateField,
  FormSegmentedField,
  FormSheet,
  FormTextField,
  FormUrlField,
  optionalMoneySchema,
  optionalPartialDateSchema,
  optionalUrlSchema,
  titleSchema,
  useMoneyInput,
  useSchemaForm,
} from ".";

const schema = z.object({
  title: titleSchema,
  size: z.enum(["small", "large"]),
  url: optionalUrlSchema,
  price: optionalMoneySchema,
  day: optionalPartialDateSchema,
});
const SIZE_OPTIONS = [
  { value: "small", label: "Small" },
  { value: "large", label: "Large" },
] as const;

type GiftSheetProps = { gift?: { title: string; price: number }; onSubmit: jest.Mock };

function GiftSheet({ gift, onSubmit }: GiftSheetProps) {
  const form = useSchemaForm(schema, {
    title: gift?.title ?? "",
    size: "small",
    url: "",
    price: useMoneyInput(gift?.price),
    day: { date: "2027-01-19", yearKnown: true },
  });
  const { control } = form;
  return (
    <FormSheet
      form={form}
      title="Gift"
      isEditing={gift !== undefined}
      addAnother={{ focusField: "title", keptFields: ["size"] }}
      onSubmit={onSubmit}
    >
      <FormTextField control={control} name="title" label="Title" />
      <FormSegmentedField control={control} name="size" label="Size" options={SIZE_OPTIONS} />
      <FormUrlField control={control} name="url" label="Link" />
      <FormMoneyField control={control} name="price" label="Price" />
      <FormPartialDateField control={control} name="day" label="Day" isOptional />
    </FormSheet>
  );
}

function OpenButton(props: GiftSheetProps) {
  const openSheet = useSheet();
  return <Button label="Open" onPress={() => openSheet(() => <GiftSheet {...props} />)} />;
}

async function openForm(gift?: GiftSheetProps["gift"]) {
  const onSubmit = jest.fn();
  const locale = { languageTag: "de-DE", currencyCode: "EUR" };
  const services = createFakeServices({ transport: networkTransport, locale });
  await render(
    <ServicesProvider services={services}>
      <AppearanceProvider>
        <OpenButton gift={gift} onSubmit={onSubmit} />
      </AppearanceProvider>
    </ServicesProvider>,
  );
  await pressControl("Open");
  return { onSubmit, services };
}

async function submitAndGetValues(onSubmit: jest.Mock) {
  await pressControl("Save");
  await waitFor(() => expect(onSubmit).toHaveBeenCalled());
  const [values, changes] = onSubmit.mock.calls[0];
  return { values, changes };
}

const LAMP = { title: "Lamp", price: 4590 };

beforeEach(() => jest.useFakeTimers());

test("shows an error beside an invalid field and submits nothing", async () => {
  const { onSubmit } = await openForm();
  await pressControl("Save");
  expect(await screen.findByText("Fill this in to continue.")).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test("shows a stored price in the locale's notation and saves it unchanged", async () => {
  const { onSubmit } = await openForm(LAMP);
  expect(screen.getByLabelText("Price")).toHaveDisplayValue("45,90");
  await fireEvent(screen.getByLabelText("Price"), "focus");
  await fillField("Title", "Desk lamp");
  const { values } = await submitAndGetValues(onSubmit);
  expect(values.price).toEqual({ amount: 4590, currency: "EUR" });
});

test("reports only the edited fields as changes", async () => {
  const { onSubmit } = await openForm(LAMP);
  await fillField("Price", "50");
  await fillField("Price", "45,90");
  await fillField("Title", " Desk lamp ");
  expect((await submitAndGetValues(onSubmit)).changes).toEqual({ title: "Desk lamp" });
});

test("closes an unchanged form without submitting it", async () => {
  const { onSubmit } = await openForm(LAMP);
  await pressControl("Save");
  expect(await screen.findByRole("button", { name: "Open" })).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test("asks before discarding typed text", async () => {
  await openForm();
  await fillField("Title", "Lamp");
  await pressControl("Close");
  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("keeps the text when saving fails", async () => {
  const { onSubmit } = await openForm();
  onSubmit.mockRejectedValue(new Error("Storage is full"));
  await fillField("Title", "Lamp");
  await pressControl("Save");
  expect(await screen.findByRole("alert")).toBeOnTheScreen();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Lamp");
});

test("clears all but the kept fields for another entry", async () => {
  await openForm();
  await fillField("Title", "Lamp");
  await pressControl("Large", "tab");
  await pressControl("Save and add another");
  await waitFor(() => expect(screen.getByLabelText("Title")).toHaveDisplayValue(""));
  expect(screen.getByRole("tab", { name: "Large" })).toBeSelected();
});

test("starts the next amount in the currency that was last used", async () => {
  await openForm();
  await fillField("Title", "Lamp");
  await fillField("Price", "20");
  await pressControl("Currency, EUR");
  await fillField("Search all currencies", "zloty");
  await pressControl(/PLN/, "radio");
  await pressControl("Save and add another");
  await waitFor(() => expect(screen.getByLabelText("Price")).toHaveDisplayValue(""));
  expect(screen.getByRole("button", { name: "Currency, PLN" })).toBeOnTheScreen();
});

test("pastes only the link of the clipboard's text", async () => {
  const { services } = await openForm();
  await services.clipboard.setText("Look at this https://shop.example/lamp?size=m");
  await pressControl("Paste link");
  expect(await screen.findByDisplayValue("https://shop.example/lamp?size=m")).toBeOnTheScreen();
});

test("stores a date without its year in the placeholder year", async () => {
  const { onSubmit } = await openForm(LAMP);
  await setSwitch("I don't know the year", true);
  const { changes } = await submitAndGetValues(onSubmit);
  expect(changes).toEqual({ day: { date: "2000-01-19", yearKnown: false } });
});

test("clears an optional date", async () => {
  const { onSubmit } = await openForm(LAMP);
  await pressControl("Clear, Day");
  expect((await submitAndGetValues(onSubmit)).values.day.date).toBeNull();
});

test("takes the date from the picker", async () => {
  const { onSubmit } = await openForm(LAMP);
  await pressControl(/^Day, /);
  await pickDate("2027-03-08");
  expect((await submitAndGetValues(onSubmit)).values.day.date).toBe("2027-03-08");
});
