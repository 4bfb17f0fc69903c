export const common = {
  add: "Add",
  delete: "Delete",
  edit: "Edit",
  more: "More options",
  openSettings: "Open settings",
  retry: "Try again",
  save: "Save",
  search: "Search",
  seeAll: "See all",
  deleted: "Deleted {{title}}",
} as const;
