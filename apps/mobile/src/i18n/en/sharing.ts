export const sharing = {
  label: "Who can see this",
  private: "Only you",
  sharedWith: "You and {{name}}",
  mark: "Shared",
  sharedByPartner: "{{name}} shared this with you.",
  privatePerson: "Only you, because {{name}} is private.",
  follows: {
    private: "Only you can see this.",
    shared: "{{name}} can see this too.",
  },
} as const;
