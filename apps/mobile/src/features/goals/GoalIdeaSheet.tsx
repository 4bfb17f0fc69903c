import type { Row } from "@keepdear/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useUndoableWrite } from "../../components/useUndoableWrite";
import { FormSheet, FormTextField, noteSchema, useSchemaForm } from "../../forms";
import { i18n } from "../../i18n/i18n";
import { useWriter } from "../../sync/hooks";
import { VisibilityNote } from "../sharing/VisibilityNote";
import { useIsOwnRow } from "../sharing/visibility";

const schema = z.object({
  text: noteSchema.min(1, { error: () => i18n.t("forms.errors.required") }),
});

type GoalIdeaSheetProps = { goal: Row<"goals">; idea?: Row<"goal-ideas"> };

export function GoalIdeaSheet({ goal, idea }: GoalIdeaSheetProps): ReactElement {
  const { t } = useTranslation();
  const writer = useWriter();
  const writeWithUndo = useUndoableWrite();
  const isOwnGoal = useIsOwnRow(goal);
  const form = useSchemaForm(schema, { text: idea?.text ?? "" });

  function saveIdea({ text }: z.output<typeof schema>): void {
    if (idea) writer.updateRow("goal-ideas", idea.id, { text });
    else writer.createRow("goal-ideas", { goalId: goal.id, text });
  }

  function deleteIdea({ id }: Row<"goal-ideas">): void {
    writeWithUndo(t("goals.ideas.deleted"), () => writer.deleteRow("goal-ideas", id));
  }

  return (
    <FormSheet
      form={form}
      title={t(idea ? "goals.ideas.edit" : "goals.ideas.new")}
      isEditing={idea !== undefined}
      addAnother={{ focusField: "text" }}
      onSubmit={saveIdea}
      onDelete={idea && isOwnGoal ? () => deleteIdea(idea) : undefined}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t("goals.ideas.textField")}
        autoFocus
        multiline
      />
      <VisibilityNote visibility={goal.visibility} />
    </FormSheet>
  );
}
