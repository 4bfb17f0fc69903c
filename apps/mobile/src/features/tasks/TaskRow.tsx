import type { Row as StoredRow } from "@keepdear/api";
import { Avatar, CheckCircle, getHueForId, Row } from "@keepdear/design-system";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DueDetails } from "../../components/DueDetails";
import { useServices } from "../../services/ServicesContext";
import { usePartner, useUser } from "../../session/hooks";
import { useRow, useWriter } from "../../sync/hooks";
import { useSharedMark } from "../sharing/visibility";
import { useTaskSheet } from "./TaskSheet";

const ASSIGNEE_AVATAR_SIZE = 26;

type TaskRowProps = {
  task: StoredRow<"tasks">;
  /** Names the task's goal or date, for a list that mixes them. */
  showsParent?: boolean;
};

export const TaskRow = memo(function TaskRow({
  task,
  showsParent = false,
}: TaskRowProps): ReactElement {
  const writer = useWriter();
  const { haptics } = useServices();
  const openTaskSheet = useTaskSheet();
  const goal = useRow("goals", task.goalId);
  const dateEvent = useRow("date-events", task.dateEventId);
  const sharedMark = useSharedMark(task);
  const dueDate = task.done ? null : task.dueDate;
  const parentTitle = showsParent ? (goal ?? dateEvent)?.title : null;
  const details = [parentTitle, !goal && !task.assigneeId && sharedMark];

  function setDone(done: boolean): void {
    writer.updateRow("tasks", task.id, { done });
    haptics.confirm();
  }

  return (
    <Row
      title={task.title}
      titleTone={task.done ? "secondary" : undefined}
      subtitle={
        (dueDate || details.some(Boolean)) && <DueDetails dueDate={dueDate} after={details} />
      }
      leadingControl={<CheckCircle label={task.title} isChecked={task.done} onChange={setDone} />}
      indicator={task.assigneeId && <AssigneeAvatar assigneeId={task.assigneeId} />}
      onPress={() => openTaskSheet({ task })}
    />
  );
});

function AssigneeAvatar({ assigneeId }: { assigneeId: string }): ReactElement | null {
  const { t } = useTranslation();
  const user = useUser();
  const partner = usePartner();
  if (!partner) return null;
  const isUser = assigneeId === user.id;
  return (
    <Avatar
      name={(isUser ? user : partner).displayName}
      hue={getHueForId(assigneeId)}
      size={ASSIGNEE_AVATAR_SIZE}
      label={t("tasks.assignedTo", { name: isUser ? t("tasks.you") : partner.displayName })}
    />
  );
}
