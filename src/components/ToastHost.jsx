import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastProvider } from "react-native-toast-notifications";
import { sizes, spacing } from "../styles/theme";
import { useIsKeyboardOpen } from "./hooks/useIsKeyboardOpen";
import Toast from "./Toast";

// Toasts sit above the tab bar and the floating button, so that they cover no main action.
const BOTTOM_OFFSET = sizes.tabBar + sizes.floatingButton + spacing.xl;

/** Provides toasts to `children`; see useToasts. */
export default function ToastHost({ children }) {
  const insets = useSafeAreaInsets();
  // On Android the library leaves a toast at the bottom behind the keyboard.
  const placement = useIsKeyboardOpen() ? "top" : "bottom";
  return (
    <ToastProvider
      placement={placement}
      offsetTop={insets.top + spacing.sm}
      offsetBottom={insets.bottom + BOTTOM_OFFSET}
      renderToast={(toast) => (
        <Toast message={toast.message} type={toast.type} onDismiss={toast.onHide} />
      )}
    >
      {children}
    </ToastProvider>
  );
}
