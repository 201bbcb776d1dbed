import { useMemo } from "react";
import { useToast } from "react-native-toast-notifications";
import { getErrorMessage } from "../../lib/errorMessages";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

/**
 * Returns `showSuccess(message)`, `showNotice(message, onClose)`, `showError(error)` and
 * `hideToasts()`. `isReady` is false during the app's first effects, before the toast container has mounted.
 */
export function useToasts() {
  const toast = useToast();
  return useMemo(
    () => ({
      isReady: Boolean(toast.show),
      showSuccess: (message) =>
        toast.show(message, { type: "success", duration: SHORT_DURATION_MS }),
      showNotice: (message, onClose) =>
        toast.show(message, { type: "normal", duration: LONG_DURATION_MS, onClose }),
      hideToasts: () => toast.hideAll?.(),
      showError: (error) =>
        toast.show(getErrorMessage(error), { type: "danger", duration: LONG_DURATION_MS }),
    }),
    [toast],
  );
}
