export { MemoriesScreen as default } from "../../../features/memories/MemoriesScreen";
