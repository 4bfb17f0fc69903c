export { ReceivedScreen as default } from "../../../../features/wishlist/ReceivedScreen";
