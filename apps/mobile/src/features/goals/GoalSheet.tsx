import type { Row } from "@keepdear/api";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  FormDateField,
  FormMoneyField,
  FormSheet,
  FormTextField,
  optionalDateSchema,
  optionalMoneySchema,
  titleSchema,
  useMoneyInput,
  useSchemaForm,
} from "../../forms";
import { useWriter } from "../../sync/hooks";
import { FormVisibilityField } from "../sharing/FormVisibilityField";
import { visibilitySchema } from "../sharing/visibility";

const schema = z.object({
  title: titleSchema,
  deadline: optionalDateSchema,
  budget: optionalMoneySchema,
  visibility: visibilitySchema,
});

type GoalValues = z.output<typeof schema>;

export function GoalSheet({ goal }: { goal?: Row<"goals"> }): ReactElement {
  const { t } = useTranslation();
  const writer = useWriter();
  const form = useSchemaForm(schema, {
    title: goal?.title ?? "",
    deadline: goal?.deadline ?? null,
    // The spent amount shares the budget's currency, so changing that would change its value.
    budget: {
      ...useMoneyInput(goal?.budget, goal?.currency),
      isCurrencyFixed: Boolean(goal?.spent),
    },
    visibility: goal?.visibility ?? "private",
  });
  const { control } = form;

  function saveGoal(values: GoalValues, changes: Partial<GoalValues>): void {
    const { budget, ...fields } = goal ? changes : values;
    const patch = { ...fields, budget: budget?.amount, currency: budget?.currency };
    if (goal) {
      writer.updateRow("goals", goal.id, patch);
    } else {
      const { id } = writer.createRow("goals", { ...patch, title: values.title });
      router.push(`/goals/${id}`);
    }
  }

  return (
    <FormSheet
      form={form}
      title={t(goal ? "goals.edit" : "goals.new")}
      isEditing={goal !== undefined}
      onSubmit={saveGoal}
    >
      <FormTextField
        control={control}
        name="title"
        label={t("goals.titleField")}
        autoFocus={!goal}
      />
      <FormDateField control={control} name="deadline" label={t("goals.deadline")} isOptional />
      <FormMoneyField control={control} name="budget" label={t("goals.budget")} />
      <FormVisibilityField control={control} name="visibility" row={goal} />
    </FormSheet>
  );
}
