import { getOverspend, getProgress } from "./goalProgress";

function createTasks(doneCount, taskCount) {
  return Array.from({ length: taskCount }, (_, index) => ({ done: index < doneCount }));
}

test.each([
  [0, 0, 0],
  [3, 8, 38],
  [8, 8, 100],
  [1, 300, 1],
  [299, 300, 99],
])("%i of %i tasks is %i%%", (doneCount, taskCount, expectedPercent) => {
  expect(getProgress(createTasks(doneCount, taskCount)).percent).toBe(expectedPercent);
});

test.each([
  [120000, 132000, 12000],
  [120000, 120000, 0],
  [null, 500, 0],
])("with a budget of %s, spending %i is %i over", (budget, spent, expectedOverspend) => {
  expect(getOverspend({ budget, spent })).toBe(expectedOverspend);
});
