export { TaskRow } from "./TaskRow";
export { useTaskSheet } from "./TaskSheet";
