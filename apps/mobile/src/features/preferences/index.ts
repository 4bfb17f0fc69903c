export { PreferenceGroups, ReadOnlyPreferenceGroups } from "./PreferenceGroups";
export { usePreferenceShareSheet } from "./PreferenceShareSheet";
export { usePreferenceSheet } from "./PreferenceSheet";
export { formatPreference } from "./preference";
