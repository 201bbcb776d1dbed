import { useEffect, useState } from "react";
import { useActions } from "../store/hooks";
import { LONG_TOAST_DURATION_MS, useToasts } from "./hooks/useToasts";

/**
 * Shows `message` as a toast `initialDelayMs` after mounting, and removes the notice `noticeId`
 * from the store when the toast expires.
 */
export default function NoticeToast({ noticeId, message, initialDelayMs }) {
  const { dismissNotice } = useActions();
  const { showNotice } = useToasts();
  const [delayMs] = useState(initialDelayMs);

  useEffect(() => {
    const timeoutIds = [
      setTimeout(() => showNotice(message), delayMs),
      setTimeout(() => dismissNotice(noticeId), delayMs + LONG_TOAST_DURATION_MS),
    ];
    return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  }, [noticeId, message, delayMs, showNotice, dismissNotice]);

  return null;
}
