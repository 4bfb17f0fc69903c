export const designSystem = {
  back: "Back",
  cancel: "Cancel",
  clear: "Clear",
  close: "Close",
  discard: "Discard",
  discardTitle: "Discard your changes?",
  keepEditing: "Keep editing",
  loading: "Loading",
  noResults: "No matches",
  search: "Search",
  undo: "Undo",
} as const;
