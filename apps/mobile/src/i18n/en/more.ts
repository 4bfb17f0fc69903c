export const more = {
  title: "More",
  couple: {
    title: "Couple",
    solo: "Share a calendar, tasks and chat",
    pending: "Waiting for your partner",
    unpaid: "Linked with {{name}}. Choose a plan",
    linked: "With {{name}}",
  },
  ideas: {
    title: "Gift ideas",
    none: "Note them as they come",
    count_one: "1 idea",
    count_other: "{{count}} ideas",
  },
  promises: {
    title: "Promises",
    none: "Nothing open",
    open: "{{count}} open",
    overdue: "{{count}} overdue",
  },
  goals: {
    title: "Goals",
    none: "Plan something big",
    count_one: "1 goal",
    count_other: "{{count}} goals",
  },
  memories: {
    title: "Memories",
    none: "Keep photos of the day",
    count_one: "1 album",
    count_other: "{{count}} albums",
  },
  vault: { title: "Vault", summary: "Locked, and only on this phone" },
  settings: { title: "Settings" },
} as const;
