import { configure } from "@testing-library/react-native";
import { Dimensions, Platform } from "react-native";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

configure({ asyncUtilTimeout: 10_000 });

// gluestack's entry point imports three deprecated React Native components that the app never uses.
const GLUESTACK_DEPRECATION = /^(InputAccessoryView|SafeAreaView|ImageBackground) .*deprecated/;
const logWarning = console.warn;
console.warn = (message, ...rest) => {
  if (!GLUESTACK_DEPRECATION.test(String(message))) logWarning(message, ...rest);
};

// React Native's mock reports a font scale of 2. Android keeps it, so both layouts are tested.
if (Platform.OS === "ios") {
  const metrics = { ...Dimensions.get("window"), fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}
