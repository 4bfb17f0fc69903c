export { PreviewScreen as default } from "../../../../features/wishlist/PreviewScreen";
