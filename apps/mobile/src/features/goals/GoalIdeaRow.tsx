import type { Row as StoredRow } from "@keepdear/api";
import { Button, IconTile, Row, useSheet } from "@keepdear/design-system";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useUndoableWrite } from "../../components/useUndoableWrite";
import { useWriter } from "../../sync/hooks";
import { useIsOwnRow } from "../sharing/visibility";
import { GoalIdeaSheet } from "./GoalIdeaSheet";
import { convertIdeaToTask } from "./goalWrites";

type GoalIdeaRowProps = { goal: StoredRow<"goals">; idea: StoredRow<"goal-ideas"> };

export function GoalIdeaRow({ goal, idea }: GoalIdeaRowProps): ReactElement {
  const { t } = useTranslation();
  const writer = useWriter();
  const writeWithUndo = useUndoableWrite();
  const openSheet = useSheet();
  const canDeleteIdea = useIsOwnRow(goal);
  return (
    <Row
      title={idea.text}
      maxLineCount={4}
      leading={<IconTile icon={Lightbulb} hue="amber" />}
      trailingControl={
        <Button
          variant="tinted"
          size="small"
          label={t("goals.ideas.convert")}
          accessibilityLabel={t("goals.ideas.convertLabel", { text: idea.text })}
          onPress={() =>
            writeWithUndo(t("goals.ideas.converted"), () =>
              convertIdeaToTask(writer, idea, { canDeleteIdea }),
            )
          }
        />
      }
      onPress={() => openSheet(() => <GoalIdeaSheet goal={goal} idea={idea} />)}
    />
  );
}
