import { useEffect, useRef } from "react";
import { useActions, useSessionState } from "../store/hooks";
import { useToasts } from "./hooks/useToasts";

// A reconnection can refuse many changes at once, and their toasts would fill the screen.
const MAX_VISIBLE_COUNT = 2;

/** Shows each of the session's notices once, as a toast, oldest first. */
export default function NoticeHost() {
  const notices = useSessionState((state) => state.notices);
  const { dismissNotice } = useActions();
  const { isReady, showNotice } = useToasts();
  const shownNoticesRef = useRef(new WeakSet());

  useEffect(() => {
    if (!isReady) return;
    for (const notice of notices.slice(0, MAX_VISIBLE_COUNT)) {
      if (shownNoticesRef.current.has(notice)) continue;
      shownNoticesRef.current.add(notice);
      showNotice(notice.message, () => dismissNotice(notice.id));
    }
  }, [notices, isReady, showNotice, dismissNotice]);

  return null;
}
