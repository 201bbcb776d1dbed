import { useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastProvider } from "react-native-toast-notifications";
import { spacing } from "../styles/theme";
import { useIsKeyboardOpen } from "./hooks/useIsKeyboardOpen";
import { ToastClearanceContext } from "./hooks/useToastClearance";
import Toast from "./Toast";

/** Provides toasts to `children`; see useToasts. */
export default function ToastHost({ children }) {
  const insets = useSafeAreaInsets();
  const [clearance, setClearance] = useState(insets.bottom);
  // On Android the library leaves a toast at the bottom behind the keyboard.
  const placement = useIsKeyboardOpen() ? "top" : "bottom";
  return (
    <ToastProvider
      placement={placement}
      offsetTop={insets.top + spacing.sm}
      offsetBottom={clearance + spacing.sm}
      renderToast={(toast) => (
        <Toast message={toast.message} type={toast.type} onDismiss={toast.onHide} />
      )}
    >
      <ToastClearanceContext value={setClearance}>{children}</ToastClearanceContext>
    </ToastProvider>
  );
}
