export const photos = {
  field: "Photo",
  add: "Add a photo",
  change: "Change photo",
  remove: "Remove photo",
  choose_one: "Choose a photo",
  choose_other: "Choose photos",
  take: "Take a photo",
  cameraDenied: "Keepdear isn't allowed to use the camera.",
  unreadable: "That photo couldn't be read.",
  notSaved: "That photo couldn't be saved. Is this phone out of space?",
} as const;
