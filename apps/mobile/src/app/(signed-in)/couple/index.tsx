export { CoupleScreen as default } from "../../../features/couple/CoupleScreen";
