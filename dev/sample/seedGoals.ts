import type { NewRowFields, Row } from "@keepdear/api";
import type { Seeder } from "./Seeder";

/** Returns the goal that has stages. */
export function seedGoals(seeder: Seeder): Row<"goals"> {
  const goal = seeder.addRow("goals", {
    title: "Lisbon in May",
    deadline: seeder.getDate(118),
    budget: 120000,
    spent: 132000,
    currency: "EUR",
  });
  const goalId = goal.id;
  const tasksByStage: Record<string, NewRowFields<"tasks">[]> = {
    Decide: [
      { title: "Pick the dates", done: true },
      { title: "Ask for leave", done: true },
    ],
    Book: [
      { title: "Flat in Alfama", done: true },
      { title: "Compare flights", dueDate: seeder.getDate(5) },
      { title: "Travel insurance", dueDate: seeder.getDate(50) },
    ],
    Pack: [
      { title: "Check passports" },
      { title: "Walking shoes" },
      { title: "Film for the camera" },
    ],
  };
  Object.entries(tasksByStage).forEach(([title, tasks], order) => {
    const stage = seeder.addRow("stages", { goalId, title, order });
    for (const task of tasks) seeder.addRow("tasks", { ...task, goalId, stageId: stage.id });
  });
  for (const text of ["Day trip to Sintra", "Fado on the last night"]) {
    seeder.addRow("goal-ideas", { goalId, text });
  }

  const garden = seeder.addRow("goals", {
    title: "Balcony garden",
    budget: 20000,
    spent: 4500,
    currency: "EUR",
  });
  seeder.addRow("tasks", { goalId: garden.id, title: "Measure the railing", done: true });
  seeder.addRow("tasks", { goalId: garden.id, title: "Sow tomatoes" });
  return goal;
}
