import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useFocusEffect } from "@react-navigation/native";
import { createContext, useCallback, useContext } from "react";
import { sizes, spacing } from "../../styles/theme";
import { useBottomInset } from "./useBottomInset";

/** Holds ToastHost's setter for the height, from the window's bottom, that toasts leave clear. */
export const ToastClearanceContext = createContext(null);

/**
 * Keeps toasts just above the focused screen's main action: its footer of `footerHeight` or, where
 * that is 0, a floating button.
 */
export function useToastClearance(footerHeight) {
  const setClearance = useContext(ToastClearanceContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const floatingButtonTop = useBottomInset() + spacing.lg + sizes.floatingButton;
  const clearance = tabBarHeight + (footerHeight || floatingButtonTop);
  useFocusEffect(useCallback(() => setClearance(clearance), [setClearance, clearance]));
}
