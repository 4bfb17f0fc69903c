export { PartnerProfileScreen as default } from "../../../features/couple/profiles/PartnerProfileScreen";
