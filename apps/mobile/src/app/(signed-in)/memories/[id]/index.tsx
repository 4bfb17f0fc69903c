export { AlbumScreen as default } from "../../../../features/memories/AlbumScreen";
