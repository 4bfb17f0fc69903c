export const shell = {
  tabs: {
    index: "Home",
    people: "People",
    calendar: "Calendar",
    wishlist: "Wishlist",
    more: "More",
  },
  notFound: {
    title: "Nothing here",
    message: "It may have been deleted, or the link may be incomplete.",
    action: "Go to Home",
  },
  crash: {
    title: "Something went wrong",
    message: "Everything you saved is safe.",
  },
  storage: {
    title: "Can't open your things",
    message: "This phone's storage didn't answer. Nothing has been removed.",
  },
} as const;
