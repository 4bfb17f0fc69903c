export { DocumentListScreen as default } from "../../../features/vault/DocumentListScreen";
