import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useFocusEffect } from "@react-navigation/native";
import { use, useCallback } from "react";
import { View } from "react-native";
import { spacing } from "../styles/theme";
import { useBottomInset } from "./hooks/useBottomInset";
import { ToastLayoutContext } from "./ToastHost";

/**
 * Reserves the area in which toasts appear, so that they cover no row or control. It belongs
 * between a screen's body and its footer, whose height is `footerHeight`, or 0 without one.
 */
export default function ToastSpacer({ footerHeight }) {
  const { toastsHeight, setBottomOffset } = use(ToastLayoutContext);
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const bottomInset = useBottomInset();
  // A footer's height includes the inset.
  const uncoveredInset = footerHeight > 0 ? 0 : bottomInset;
  const bottomOffset = tabBarHeight + footerHeight + uncoveredInset;
  useFocusEffect(useCallback(() => setBottomOffset(bottomOffset), [setBottomOffset, bottomOffset]));

  if (toastsHeight === 0) return null;
  return <View style={{ flexShrink: 1, height: toastsHeight + spacing.sm + uncoveredInset }} />;
}
