import { useEffect } from "react";
import { useActions, useSessionState } from "../store/hooks";
import { useToasts } from "./hooks/useToasts";

/** Shows each of the session's notices once, as a toast. */
export default function NoticeHost() {
  const notices = useSessionState((state) => state.notices);
  const { dismissNotice } = useActions();
  const { isReady, showNotice } = useToasts();

  useEffect(() => {
    if (!isReady) return;
    for (const notice of notices) {
      showNotice(notice.message);
      dismissNotice(notice.id);
    }
  }, [notices, isReady, showNotice, dismissNotice]);

  return null;
}
