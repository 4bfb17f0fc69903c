import type { AppleButtonProps } from "@keepdear/mobile/src/services/appleAuthentication";
import type { DatePickerProps } from "@keepdear/mobile/src/services/datePicker";
import type { PdfViewerProps } from "@keepdear/mobile/src/services/pdfViewer";
import type { ReactElement } from "react";

/** Loads React Native at render time, so that plain Node tests can create the fake services. */
function loadReactNative(): typeof import("react-native") {
  return require("react-native");
}

/** Typing a date in the form `YYYY-MM-DD` chooses it and closes the picker. */
export function FakeDatePicker(props: DatePickerProps): ReactElement {
  const { TextInput } = loadReactNative();
  function chooseDate(date: string): void {
    props.onChange(date);
    props.onClose();
  }
  return (
    <TextInput
      testID="date-picker"
      accessibilityLabel={props.accessibilityLabel}
      value={props.value}
      onChangeText={chooseDate}
    />
  );
}

export function FakePdfViewer({ uri }: PdfViewerProps): ReactElement {
  const { View } = loadReactNative();
  return <View testID="pdf-viewer" nativeID={uri} />;
}

export function FakeAppleButton(props: AppleButtonProps): ReactElement {
  const { Pressable, Text } = loadReactNative();
  const isDark = props.colorScheme === "dark";
  return (
    <Pressable
      role="button"
      onPress={props.onPress}
      style={{
        height: props.height,
        borderRadius: props.cornerRadius,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: isDark ? "white" : "black",
      }}
    >
      <Text
        allowFontScaling={false}
        style={{ fontSize: 17, fontWeight: "600", color: isDark ? "black" : "white" }}
      >
        Continue with Apple
      </Text>
    </Pressable>
  );
}
