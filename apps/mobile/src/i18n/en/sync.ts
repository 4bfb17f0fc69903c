export const sync = {
  refused: "A change wasn't saved. {{reason}}",
  review: "Review",
  storageFull: "This phone is out of space, so recent changes aren't stored on it yet.",
  notLoaded: "Your things haven't loaded yet.",
  waiting: {
    offline: "You're offline. Changes will sync later.",
    server: "Keepdear is unavailable. Changes will sync later.",
  },
} as const;
