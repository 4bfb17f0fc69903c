export const paywall = {
  new: {
    title: "You're linked with {{name}}",
    message: "One plan covers you both.",
  },
  expired: {
    title: "Your plan has ended",
    message: "Nothing is lost. A plan brings it all back.",
  },
  plansLabel: "Plans",
  plans: {
    monthly: {
      name: "Monthly",
      detail: "Cancel any time",
      buy: "Subscribe for {{price}} a month",
      terms: "Renews monthly until cancelled in your store account.",
    },
    yearly: {
      name: "Yearly",
      detail: "One payment a year",
      buy: "Subscribe for {{price}} a year",
      terms: "Renews yearly until cancelled in your store account.",
    },
    lifetime: {
      name: "Lifetime",
      detail: "Pay once",
      buy: "Pay {{price}} once",
      terms: "Lasts for as long as you two stay linked.",
    },
  },
  saving: "Save {{percent}}%",
  restore: "Restore a purchase",
  offline: "You're offline. Connect to choose a plan.",
  unavailable: "Purchases aren't available right now. Everything you use on your own stays free.",
  offersFailed: "We couldn't load the plans.",
  storeFailed: "The store couldn't finish that. Please try again.",
  storeHasPlan: "Your store account has a plan already. Try restoring it first.",
  unconfirmed:
    "Your payment went through. We'll unlock your plan as soon as we can confirm it, so there's no need to pay again.",
} as const;
