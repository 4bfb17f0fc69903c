export const formats = {
  yesterday: "Yesterday",
  today: "Today",
  tomorrow: "Tomorrow",
  overdue_one: "{{count}} day overdue",
  overdue_other: "{{count}} days overdue",
} as const;
