export const contacts = {
  intro: {
    title: "Bring in the birthdays you already have",
    message:
      "You choose who to add. Only their names and birthdays leave this phone, never numbers or addresses.",
    action: "Continue",
  },
  denied: {
    title: "Keepdear can't see your contacts",
    message:
      "Allow access to contacts in Settings, then come back here. You can also add people by hand.",
    action: "Open settings",
  },
  failed: {
    title: "Your contacts didn't load",
    message: "Nothing was changed.",
    action: "Try again",
  },
  limited: {
    message: "Keepdear sees only the contacts you picked.",
    action: "Pick more",
  },
  privacy: "Only chosen names and birthdays leave this phone.",
  search: "Search contacts",
  sections: {
    withBirthday: "With a birthday",
    withoutBirthday: "Without a birthday",
    stored: "Already added",
  },
  selectAll: "Select all",
  selectNone: "Select none",
  addsBirthday: "Adds their birthday",
  birthday: {
    actionLabel: "Birthday of {{name}}",
    hint: "Leave the year empty if you don't know it.",
    day: "Day",
    month: "Month",
    year: "Year",
    placeholders: { day: "DD", month: "MM", year: "YYYY" },
    errors: { day: "That month is shorter.", year: "Check the year." },
  },
  emptyTitle: "No contacts here",
  emptyMessage: "There is no one to import. You can add people by hand.",
  import_zero: "Choose people to import",
  import_one: "Import {{count}} person",
  import_other: "Import {{count, number}} people",
  importing: "Adding your people",
  progress: "{{count, number}} of {{totalCount, number}}",
  imported_one: "Imported {{count}} person",
  imported_other: "Imported {{count, number}} people",
} as const;
