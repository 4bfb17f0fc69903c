export { SharedCalendarScreen as default } from "../../../features/couple/shared/SharedCalendarScreen";
