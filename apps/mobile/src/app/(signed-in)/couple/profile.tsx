export { MyProfileScreen as default } from "../../../features/couple/profiles/MyProfileScreen";
