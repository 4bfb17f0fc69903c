export { StagesScreen as default } from "../../../../features/goals/StagesScreen";
