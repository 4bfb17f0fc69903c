export const vault = {
  title: "Vault",
  lockNow: "Lock the vault",
  prompt: "Unlock your vault",
  locked: {
    biometrics: {
      title: "Your vault is locked",
      message: "It locks when you leave the app, and after two minutes without a touch.",
      action: "Unlock",
    },
    passcode: {
      title: "Unlock with your passcode",
      message:
        "Face or fingerprint unlock isn't set up for Keepdear, so the vault asks for your phone's passcode instead.",
      action: "Use passcode",
    },
    none: {
      title: "Set a passcode first",
      message:
        "This phone has no passcode, so anyone holding it could open your vault. Set one in your phone's settings, then come back.",
    },
    failed: "That didn't work, so the vault stayed locked.",
  },
  openFailed: {
    title: "The vault didn't open",
    message: "Your phone's storage couldn't be reached. Your documents haven't been changed.",
  },
  empty: {
    title: "A safe place for your papers",
    message:
      "Passports, policies and contracts are encrypted and stay on this phone only. Nothing is uploaded or backed up, so keep the originals too.",
    action: "Add your first document",
  },
  count_one: "1 document",
  count_other: "{{count}} documents",
  onlyOnThisPhone: "Only on this phone",
  storageNote:
    "These documents exist only on this phone. They are never uploaded or backed up, and deleting the app deletes them.",
  sections: { attention: "Needs attention", documents: "Documents" },
  addDocument: "Add a document",
  types: { passport: "Passport", insurance: "Insurance", contract: "Contract", other: "Other" },
  expiry: {
    until: "Until {{date}}",
    today: "Expires today",
    expiring_one: "Expires tomorrow",
    expiring_other: "Expires in {{count}} days",
    expired: "Expired",
    valid: "Valid until",
  },
  fileCount_zero: "No files",
  fileCount_one: "1 file",
  fileCount_other: "{{count}} files",
  kilobytes: "{{size, number}} KB",
  megabytes: "{{size, number}} MB",
  files: "Files",
  addFiles: "Add files",
  noFiles: "Add a photo or a PDF, so that a copy is always with you.",
  form: {
    addTitle: "New document",
    editTitle: "Edit document",
    subtitle: "Encrypted, and only on this phone",
    title: "Title",
    titlePlaceholder: "My passport",
    type: "Type",
    expiry: "Expiry date",
    camera: "Camera",
    library: "Photos",
    picker: "Files",
    photoName: "Photo {{number}}.jpg",
    removeFile: "Remove {{name}}",
    cameraDenied: "Keepdear isn't allowed to use the camera.",
    tooLarge: "Not added: {{names}}. A file can be up to {{limit}}\u00a0MB.",
    importFailed: "That couldn't be added. Check that your phone has free space, then try again.",
  },
  deleteDocument: {
    action: "Delete document",
    title: "Delete {{title}}?",
    message: "It exists only on this phone, so it can't be brought back.",
  },
  actionFailed: "That didn't work. Please try again.",
  damagedDocument: {
    title: "Damaged document",
    subtitle: "It can't be opened",
    deleteTitle: "Delete the damaged document?",
    message:
      "Its data has changed since it was saved, so it can't be decrypted. Your other documents aren't affected.",
  },
  missingKey: {
    title_one: "1 document can't be opened",
    title_other: "{{count}} documents can't be opened",
    subtitle: "The encryption key is gone",
    deleteTitle_one: "Delete the unreadable document?",
    deleteTitle_other: "Delete {{count}} unreadable documents?",
    message:
      "This phone no longer has the key that encrypted them, which can happen after its security is reset. Nobody can read them without it. Documents you add now aren't affected.",
  },
  keep: "Keep for now",
  file: {
    damagedLabel: "Damaged",
    damaged: {
      title: "This file is damaged",
      message:
        "It has changed since it was saved, so it can't be decrypted. Remove it and add it again from the original. Your other files aren't affected.",
    },
    unavailable: {
      title: "This file didn't open",
      message: "Your phone may be out of space. Free some up and open it again.",
    },
    unsupported: {
      title: "No preview for this file",
      message: "It is stored safely. Export a copy to open it in another app.",
    },
  },
  export: {
    action: "Export a copy",
    title: "Export {{name}}?",
    message: "The copy won't be encrypted. Anyone who gets it can read it.",
    confirm: "Export",
  },
} as const;
