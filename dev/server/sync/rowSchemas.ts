import type { ResourceName, RowFields } from "@keepdear/api";
import { z } from "zod";
import {
  amountSchema,
  currencySchema,
  dateSchema,
  idSchema,
  labelSchema,
  noteSchema,
  titleSchema,
  tokenSchema,
  urlSchema,
} from "../fieldSchemas";

const title = titleSchema;
const visibility = z.enum(["private", "shared"]);
const reference = idSchema.nullable();
const amount = amountSchema.nullable();
const currency = currencySchema.nullable();

/** The fields of each resource, after the defaults have been applied. */
export const ROW_SCHEMAS: { [Resource in ResourceName]: z.ZodType<RowFields<Resource>> } = {
  people: z.object({
    name: title,
    relation: z.enum(["partner", "parent", "child", "friend", "colleague", "other"]),
    closeness: z.int().min(1).max(5),
    birthday: dateSchema.nullable(),
    birthYearKnown: z.boolean(),
    isProfile: z.boolean(),
    visibility,
  }),
  preferences: z
    .object({
      personId: idSchema,
      kind: z.enum(["like", "dislike", "size", "allergy", "link"]),
      label: labelSchema,
      value: noteSchema,
    })
    .refine(({ label, value }) => /\S/.test(label + value), { path: ["label"] }),
  "preference-shares": z.object({ personId: idSchema, token: tokenSchema, revoked: z.boolean() }),
  "date-events": z.object({
    personId: reference,
    title,
    type: z.enum(["birthday", "anniversary", "tradition", "other"]),
    date: dateSchema,
    yearKnown: z.boolean(),
    repeatsYearly: z.boolean(),
    reminderDays: z.int().min(0).max(90),
    budget: amount,
    currency,
    visibility,
  }),
  "gift-ideas": z.object({
    personId: reference,
    title,
    note: noteSchema,
    url: urlSchema.nullable(),
    price: amount,
    currency,
    status: z.enum(["idea", "promised", "given"]),
    visibility,
  }),
  promises: z.object({
    personId: reference,
    title,
    dueDate: dateSchema,
    done: z.boolean(),
    givenOn: dateSchema.nullable(),
    dateEventId: reference,
    giftIdeaId: reference,
    price: amount,
    currency,
    bought: z.boolean(),
    visibility,
  }),
  wishlists: z.object({ title, shareToken: tokenSchema, sharingEnabled: z.boolean() }),
  "wish-items": z.object({
    wishlistId: idSchema,
    title,
    note: noteSchema,
    url: urlSchema.nullable(),
    price: amount,
    currency: currencySchema,
    priority: z.int().min(1).max(3),
    splittable: z.boolean(),
    archived: z.boolean(),
  }),
  goals: z.object({
    title,
    deadline: dateSchema.nullable(),
    budget: amount,
    spent: amountSchema,
    currency,
    visibility,
  }),
  stages: z.object({ goalId: idSchema, title, order: z.int32() }),
  tasks: z.object({
    goalId: reference,
    stageId: reference,
    dateEventId: reference,
    title,
    assigneeId: reference,
    dueDate: dateSchema.nullable(),
    done: z.boolean(),
    visibility,
  }),
  "goal-ideas": z.object({ goalId: idSchema, text: noteSchema.regex(/\S/) }),
  albums: z.object({
    title,
    caption: noteSchema,
    date: dateSchema,
    dateEventId: reference,
    visibility,
  }),
  photos: z
    .object({
      albumId: reference,
      personId: reference,
      wishItemId: reference,
      giftIdeaId: reference,
      width: z.int32().min(0).default(0),
      height: z.int32().min(0).default(0),
      uploaded: z.boolean(),
    })
    .refine(
      ({ albumId, personId, wishItemId, giftIdeaId }) =>
        [albumId, personId, wishItemId, giftIdeaId].filter(Boolean).length === 1,
      { path: ["albumId"] },
    ),
};
