export { PhotoViewerScreen as default } from "../../../../features/memories/PhotoViewerScreen";
