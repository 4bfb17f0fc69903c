export const connectionMap = {
  owner: "You",
  personLabel: "{{name}}, {{relation}}, closeness {{level}} of 5",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  emptyTitle: "Your map starts with you",
  emptyMessage: "Add the people who matter. The closer you are, the thicker the line.",
} as const;
