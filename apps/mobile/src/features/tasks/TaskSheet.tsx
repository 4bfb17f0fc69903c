import type { Row, RowFields } from "@keepdear/api";
import { useSheet } from "@keepdear/design-system";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useDeleteWithUndo } from "../../components/useDeleteWithUndo";
import {
  FormDateField,
  FormSegmentedField,
  FormSelectField,
  FormSheet,
  FormTextField,
  optionalDateSchema,
  titleSchema,
  useSchemaForm,
} from "../../forms";
import { usePartner, useUser } from "../../session/hooks";
import { useRow, useRowsBy, useWriter } from "../../sync/hooks";
import { FormVisibilityField } from "../sharing/FormVisibilityField";
import { VisibilityNote } from "../sharing/VisibilityNote";
import { useIsOwnRow, visibilitySchema } from "../sharing/visibility";

const NO_ASSIGNEE = "";

const schema = z.object({
  title: titleSchema,
  dueDate: optionalDateSchema,
  stageId: z.string().nullable(),
  assigneeId: z.string().transform((id) => id || null),
  visibility: visibilitySchema,
});

type TaskSheetProps = {
  task?: Row<"tasks">;
  /** The initial fields of a new task. With `dateEventId`, it is a plan. */
  preset?: Partial<Omit<RowFields<"tasks">, "done">>;
};

export function useTaskSheet(): (props?: TaskSheetProps) => void {
  const openSheet = useSheet();
  return (props) => openSheet(() => <TaskSheet {...props} />);
}

function TaskSheet({ task, preset = {} }: TaskSheetProps): ReactElement {
  const { t } = useTranslation();
  const writer = useWriter();
  const deleteWithUndo = useDeleteWithUndo();
  const user = useUser();
  const partner = usePartner();
  const initial = task ?? preset;
  const goal = useRow("goals", initial.goalId);
  const stages = useRowsBy("stages", "goalId", initial.goalId ?? null);
  const isOwnTask = useIsOwnRow(task);
  const form = useSchemaForm(schema, {
    title: initial.title ?? "",
    dueDate: initial.dueDate ?? null,
    stageId: initial.stageId ?? null,
    assigneeId: initial.assigneeId ?? NO_ASSIGNEE,
    visibility: initial.visibility ?? "private",
  });
  const { control } = form;
  const isAssignedToPartner = useWatch({ control, name: "assigneeId" }) === partner?.id;

  function saveTask(values: z.output<typeof schema>, changes: Partial<typeof values>): void {
    // Only a new assignment shares: another phone can unshare the task while this sheet is open.
    const isNewlyAssigned = isAssignedToPartner && (!task || "assigneeId" in changes);
    const sharing = isNewlyAssigned && !goal ? ({ visibility: "shared" } as const) : {};
    if (task) writer.updateRow("tasks", task.id, { ...changes, ...sharing });
    else writer.createRow("tasks", { ...preset, ...values, ...sharing });
  }

  return (
    <FormSheet
      form={form}
      title={t(`tasks.${task ? "edit" : "new"}${initial.dateEventId ? "Plan" : "Task"}`)}
      isEditing={task !== undefined}
      addAnother={{ focusField: "title", keptFields: ["stageId", "assigneeId", "visibility"] }}
      onSubmit={saveTask}
      onDelete={task && isOwnTask ? () => deleteWithUndo("tasks", task) : undefined}
    >
      <FormTextField
        control={control}
        name="title"
        label={t("tasks.title")}
        autoFocus={!task}
        submitsOnReturn
      />
      <FormDateField control={control} name="dueDate" label={t("tasks.dueDate")} isOptional />
      {stages.length > 0 && (
        <FormSelectField
          control={control}
          name="stageId"
          label={t("tasks.stage")}
          options={[
            { value: null, label: t("tasks.noStage") },
            ...[...stages]
              .sort((first, second) => first.order - second.order)
              .map(({ id, title }) => ({ value: id, label: title })),
          ]}
        />
      )}
      {partner && goal?.visibility !== "private" && (
        <FormSegmentedField
          control={control}
          name="assigneeId"
          label={t("tasks.assignee")}
          options={[
            { value: NO_ASSIGNEE, label: t("tasks.noAssignee") },
            { value: user.id, label: t("tasks.me") },
            { value: partner.id, label: partner.displayName },
          ]}
        />
      )}
      {goal || isAssignedToPartner ? (
        <VisibilityNote visibility={goal?.visibility ?? "shared"} />
      ) : (
        <FormVisibilityField control={control} name="visibility" row={task} />
      )}
    </FormSheet>
  );
}
