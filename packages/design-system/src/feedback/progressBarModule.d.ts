// The documented import that leaves out the package's SVG components has no types of its own.
declare module "react-native-progress/Bar" {
  export { Bar as default } from "react-native-progress";
}
