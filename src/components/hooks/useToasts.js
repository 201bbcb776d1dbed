import { useMemo } from "react";
import { useToast } from "react-native-toast-notifications";
import { getErrorMessage } from "../../lib/errorMessages";

const SHORT_TOAST_DURATION_MS = 3000;
export const LONG_TOAST_DURATION_MS = 8000;

/**
 * Returns `showSuccess(message)`, `showNotice(message)`, `showError(error)` and `hideToasts()`. A
 * message that is already visible is not repeated. `isReady` is false during the app's first
 * effects, before the toast container has mounted.
 */
export function useToasts() {
  const toast = useToast();
  return useMemo(() => {
    function showToast(message, type, duration) {
      if (!toast.isOpen(message)) toast.show(message, { id: message, type, duration });
    }
    return {
      isReady: Boolean(toast.show),
      showSuccess: (message) => showToast(message, "success", SHORT_TOAST_DURATION_MS),
      showNotice: (message) => showToast(message, "normal", LONG_TOAST_DURATION_MS),
      showError: (error) => showToast(getErrorMessage(error), "danger", LONG_TOAST_DURATION_MS),
      hideToasts: () => toast.hideAll?.(),
    };
  }, [toast]);
}
