export { WishlistLinkScreen as default } from "../../features/guest-wishlist/WishlistLinkScreen";
