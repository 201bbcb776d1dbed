import { useEffect } from "react";
import { BackHandler } from "react-native";

/** While `isActive`, Android's back button calls `onPress` instead of leaving the screen. */
export function useBackButton(isActive, onPress) {
  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, onPress]);
}
