export { PromisesScreen as default } from "../../features/gifts/PromisesScreen";
