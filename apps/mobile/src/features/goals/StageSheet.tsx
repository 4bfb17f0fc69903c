import type { Row } from "@keepdear/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useUndoableWrite } from "../../components/useUndoableWrite";
import { FormSheet, FormTextField, titleSchema, useSchemaForm } from "../../forms";
import { useRowsBy, useWriter } from "../../sync/hooks";
import { VisibilityNote } from "../sharing/VisibilityNote";
import { useIsOwnRow } from "../sharing/visibility";
import { getNextStageOrder } from "./goalWrites";

const schema = z.object({ title: titleSchema });

type StageSheetProps = { goal: Row<"goals">; stage?: Row<"stages"> };

export function StageSheet({ goal, stage }: StageSheetProps): ReactElement {
  const { t } = useTranslation();
  const writer = useWriter();
  const writeWithUndo = useUndoableWrite();
  const stages = useRowsBy("stages", "goalId", goal.id);
  const isOwnGoal = useIsOwnRow(goal);
  const form = useSchemaForm(schema, { title: stage?.title ?? "" });

  function saveStage({ title }: z.output<typeof schema>): void {
    if (stage) writer.updateRow("stages", stage.id, { title });
    else writer.createRow("stages", { goalId: goal.id, title, order: getNextStageOrder(stages) });
  }

  function deleteStage({ id, title }: Row<"stages">): void {
    writeWithUndo(t("goals.stages.deleted", { title }), () => writer.deleteRow("stages", id));
  }

  return (
    <FormSheet
      form={form}
      title={t(stage ? "goals.stages.edit" : "goals.stages.new")}
      isEditing={stage !== undefined}
      addAnother={{ focusField: "title" }}
      onSubmit={saveStage}
      onDelete={stage && isOwnGoal ? () => deleteStage(stage) : undefined}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t("goals.stages.titleField")}
        autoFocus
        submitsOnReturn
      />
      <VisibilityNote visibility={goal.visibility} />
    </FormSheet>
  );
}
