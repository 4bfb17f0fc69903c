export { PreferenceGroups, ReadOnlyPreferenceGroups } from "./PreferenceGroups";
