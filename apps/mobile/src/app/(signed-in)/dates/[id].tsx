export { DateScreen as default } from "../../../features/calendar/detail/DateScreen";
