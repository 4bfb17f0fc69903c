export { FileScreen as default } from "../../../../features/vault/FileScreen";
