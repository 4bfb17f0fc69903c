import type { Row } from "@keepdear/api";

export type Progress = { doneCount: number; taskCount: number; ratio: number; percent: number };

/** `percent` reads 0 and 100 only when no task, or every task, is done. */
export function getProgress(tasks: readonly Pick<Row<"tasks">, "done">[]): Progress {
  const taskCount = tasks.length;
  const doneCount = tasks.filter(({ done }) => done).length;
  const ratio = taskCount === 0 ? 0 : doneCount / taskCount;
  const isPartial = ratio > 0 && ratio < 1;
  const percent = isPartial ? Math.min(Math.max(Math.round(ratio * 100), 1), 99) : ratio * 100;
  return { doneCount, taskCount, ratio, percent };
}

/** The amount by which `goal` is over budget, or 0. */
export function getOverspend({ budget, spent }: Pick<Row<"goals">, "budget" | "spent">): number {
  return budget === null ? 0 : Math.max(spent - budget, 0);
}
