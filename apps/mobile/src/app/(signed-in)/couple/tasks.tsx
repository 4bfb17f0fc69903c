export { SharedTasksScreen as default } from "../../../features/couple/shared/SharedTasksScreen";
