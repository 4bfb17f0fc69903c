import { zodResolver } from "@hookform/resolvers/zod";
import { type DefaultValues, type FieldValues, type UseFormReturn, useForm } from "react-hook-form";
import type { z } from "zod";

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<
  Input,
  unknown,
  Output
> & {
  /** The initial values as of the latest render, which "Save and add another" returns to. */
  initialValues: Input;
};

/** A form whose fields hold the input of `schema` and whose submission is its output. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  initialValues: NoInfer<Input>,
): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    // `DefaultValues` is a deep partial of `Input`, which TypeScript cannot prove for a generic.
    defaultValues: initialValues as DefaultValues<Input>,
  });
  return { ...form, initialValues };
}
