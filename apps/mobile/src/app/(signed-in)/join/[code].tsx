export { JoinScreen as default } from "../../../features/couple/linking/JoinScreen";
