export const reminders = {
  today: "It's today.",
  early_one: "Tomorrow, {{date}}.",
  early_other: "In {{count}} days, on {{date}}.",
  promise: "You promised this for today.",
  promiseToPerson: "You promised this to {{name}} for today.",
  task: "Due today.",
  lastScheduled: "{{body}} Open Keepdear to keep your reminders coming.",
  denied: "Notifications are off, so we can't remind you of your dates.",
} as const;
