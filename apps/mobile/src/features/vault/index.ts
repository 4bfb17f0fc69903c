export { deleteVault } from "./storage/vaultRepository";
