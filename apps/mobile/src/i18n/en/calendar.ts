export const calendar = {
  birthdayTitle: "{{name}}'s birthday",
} as const;
