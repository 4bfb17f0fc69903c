import type { Row } from "@keepdear/api";
import { MAX_TITLE_LENGTH } from "../../forms/schemas";
import { truncateText } from "../../lib/text";
import type { RowWriter } from "../../sync/RowWriter";

/** Two phones can give stages the same `order`; the sort then keeps the order of creation. */
export function sortStages(stages: readonly Row<"stages">[]): Row<"stages">[] {
  return [...stages].sort((first, second) => first.order - second.order);
}

export function getNextStageOrder(stages: readonly Row<"stages">[]): number {
  return Math.max(-1, ...stages.map(({ order }) => order)) + 1;
}

export function moveStage(
  writer: RowWriter,
  sortedStages: readonly Row<"stages">[],
  { from, to }: { from: number; to: number },
): void {
  const stages = [...sortedStages];
  stages.splice(to, 0, ...stages.splice(from, 1));
  writer.batchWrites(() => {
    for (const [order, { id }] of stages.entries()) writer.updateRow("stages", id, { order });
  });
}

/** The idea stays if it is too long for a task's title, or if only the goal's owner may delete it. */
export function convertIdeaToTask(
  writer: RowWriter,
  idea: Row<"goal-ideas">,
  { canDeleteIdea }: { canDeleteIdea: boolean },
): void {
  const title = truncateText(idea.text.replace(/\s+/g, " "), MAX_TITLE_LENGTH);
  writer.batchWrites(() => {
    writer.createRow("tasks", { goalId: idea.goalId, title });
    if (canDeleteIdea && title === idea.text) writer.deleteRow("goal-ideas", idea.id);
  });
}
