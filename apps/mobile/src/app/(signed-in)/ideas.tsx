export { IdeasScreen as default } from "../../features/gifts/IdeasScreen";
