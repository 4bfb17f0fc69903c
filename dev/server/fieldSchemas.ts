import { z } from "zod";

const MAX_AMOUNT = 10 ** 12;

/** Text without NUL, of at most `maxLength` code points. */
function createTextSchema(maxLength: number): z.ZodString {
  return z.string().refine((text) => [...text].length <= maxLength && !text.includes("\0"));
}

export const titleSchema = createTextSchema(200).regex(/\S/);
export const labelSchema = createTextSchema(200);
export const noteSchema = createTextSchema(5000);
export const urlSchema = createTextSchema(4096);
export const messageSchema = createTextSchema(2000).regex(/\S/);
export const idSchema = z.guid();
export const dateSchema = z.iso.date();
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());
export const amountSchema = z.int().min(0).max(MAX_AMOUNT);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
export const tokenSchema = z.string().regex(/^[\w-]{22}$/);
export const emailSchema = z.string().trim().toLowerCase().pipe(z.email());
export const codeRequestSchema = z.object({ email: emailSchema });
export const codeSubmissionSchema = codeRequestSchema.extend({ code: z.string() });
