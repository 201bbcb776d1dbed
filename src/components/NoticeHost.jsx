import { useSessionState } from "../store/hooks";
import { useToasts } from "./hooks/useToasts";
import NoticeToast from "./NoticeToast";

// A reconnection can refuse many changes at once, and their toasts would fill the screen.
const MAX_VISIBLE_COUNT = 2;
// Of two toasts that are shown in the same frame, the library drops the first.
const STAGGER_MS = 200;

/** Shows each of the session's notices once, as a toast, oldest first. */
export default function NoticeHost() {
  const notices = useSessionState((state) => state.notices);
  const { isReady } = useToasts();
  if (!isReady) return null;
  return notices
    .slice(0, MAX_VISIBLE_COUNT)
    .map(({ id, message }, index) => (
      <NoticeToast key={id} noticeId={id} message={message} initialDelayMs={index * STAGGER_MS} />
    ));
}
