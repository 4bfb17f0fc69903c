import type { z } from "zod";
import {
  createIntegerSchema,
  dateSchema,
  emailSchema,
  moneySchema,
  noteSchema,
  optionalMoneySchema,
  optionalUrlSchema,
  partialDateSchema,
  titleSchema,
  urlSchema,
} from "./schemas";

function getErrorMessage(schema: z.ZodType, input: unknown): string | undefined {
  return schema.safeParse(input).error?.issues[0]?.message;
}

function createMoneyInput(text: string) {
  return { text, currency: "EUR", locale: "de-DE" };
}

test.each([
  ["a title", titleSchema, "  Lamp ", "Lamp"],
  ["a title of 200 emoji", titleSchema, "🎁".repeat(200), "🎁".repeat(200)],
  ["an email", emailSchema, " Sam@Example.com ", "sam@example.com"],
  ["a link without a scheme", optionalUrlSchema, "shop.example/x", "https://shop.example/x"],
  ["an empty link", optionalUrlSchema, " ", null],
  ["an integer", createIntegerSchema(0, 90), "14", 14],
  ["an amount", moneySchema, createMoneyInput("45,90"), { amount: 4590, currency: "EUR" }],
  ["an empty amount", optionalMoneySchema, createMoneyInput(""), { amount: null, currency: "EUR" }],
  [
    "a date without a year",
    partialDateSchema,
    { date: "2027-01-19", yearKnown: false },
    { date: "2000-01-19", yearKnown: false },
  ],
])("parses %s", (_description, schema: z.ZodType, input, expected) => {
  expect(schema.parse(input)).toEqual(expected);
});

test.each([
  ["a blank title", titleSchema, "  ", "Fill this in to continue."],
  ["a long title", titleSchema, "x".repeat(201), "Use 200 characters or fewer."],
  ["a long note", noteSchema, "x".repeat(5001), "Use 5,000 characters or fewer."],
  [
    "an incomplete email",
    emailSchema,
    "sam@example",
    "Enter an email address like sam@example.com.",
  ],
  ["a script link", urlSchema, "javascript:alert(1)", "Enter a web link like shop.example/item."],
  ["a missing link", urlSchema, "", "Fill this in to continue."],
  ["a large integer", createIntegerSchema(0, 90), "91", "Enter a whole number from 0 to 90."],
  ["a missing date", dateSchema, null, "Choose a date."],
  ["a missing partial date", partialDateSchema, { date: null, yearKnown: true }, "Choose a date."],
  ["a missing amount", moneySchema, createMoneyInput(""), "Fill this in to continue."],
  [
    "an ambiguous amount",
    moneySchema,
    createMoneyInput("1,299"),
    "That could be read two ways. Write it like 1249,90.",
  ],
])("explains %s", (_description, schema: z.ZodType, input, expected) => {
  expect(getErrorMessage(schema, input)).toBe(expected);
});

test("an amount in a fixed currency refuses another currency's symbol", () => {
  const input = { text: "£5", currency: "EUR", locale: "en-GB", isCurrencyFixed: true };

  const { error } = optionalMoneySchema.safeParse(input);

  expect(error?.issues[0]?.message).toBe("Enter this amount in EUR.");
});
