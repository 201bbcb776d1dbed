import { createContext, useEffect, useMemo, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastProvider } from "react-native-toast-notifications";
import { spacing } from "../styles/theme";
import { useIsKeyboardOpen } from "./hooks/useIsKeyboardOpen";
import Toast from "./Toast";

/** Holds `toastsHeight`, and `setBottomOffset`, which sets their distance from the window's bottom. */
export const ToastLayoutContext = createContext(null);

/** Provides toasts to `children`; see useToasts and ToastSpacer. */
export default function ToastHost({ children }) {
  const insets = useSafeAreaInsets();
  const [bottomOffset, setBottomOffset] = useState(insets.bottom);
  const [bottomHeight, setBottomHeight] = useState(0);
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  // On Android the library leaves a toast at the bottom behind the keyboard.
  const isKeyboardOpen = useIsKeyboardOpen();
  const toastsHeight = isKeyboardOpen ? 0 : bottomHeight;
  const layout = useMemo(() => ({ toastsHeight, setBottomOffset }), [toastsHeight]);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
  }, []);

  return (
    <ToastProvider
      placement={isKeyboardOpen ? "top" : "bottom"}
      offsetTop={insets.top + spacing.xs}
      offsetBottom={bottomOffset + spacing.sm}
      animationDuration={isMotionReduced ? 0 : undefined}
      renderToast={(toast) => <Toast toast={toast} setTotalHeight={setBottomHeight} />}
    >
      <ToastLayoutContext value={layout}>{children}</ToastLayoutContext>
    </ToastProvider>
  );
}
