import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Handles Android's back button while mounted. `onPress` returns false to pass the press on. */
export function useBackButton(onPress: () => boolean): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handlePress());
    return () => subscription.remove();
  }, []);
}
