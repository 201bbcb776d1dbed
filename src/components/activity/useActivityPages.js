import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useActions, useSessionState } from "../../store/hooks";
import { selectIsOnline } from "../../store/selectors/sync";

/**
 * Loads the open organisation's activity log a page at a time. `entries` is null until the first
 * page arrives. `error` is that of the last load, which is repeated when the connection returns.
 * `reloadPages` starts again from the newest entry; when it rejects, the loaded entries stay.
 */
export function useActivityPages() {
  const { loadActivityPage } = useActions();
  const isOnline = useSessionState(selectIsOnline);
  const [{ entries, nextCursor }, setLog] = useState({ entries: null, nextCursor: null });
  const [error, setError] = useState(null);
  const isLoadingRef = useRef(false);

  function appendPage(page) {
    // After a reload in the meantime, this page no longer continues the list.
    setLog((log) =>
      log.entries === entries ? { ...page, entries: [...(entries ?? []), ...page.entries] } : log,
    );
    setError(null);
  }

  async function loadNextPage() {
    if (isLoadingRef.current || (entries && !nextCursor)) return;
    isLoadingRef.current = true;
    await loadActivityPage(nextCursor).then(appendPage, setError);
    isLoadingRef.current = false;
  }

  async function reloadPages() {
    setLog(await loadActivityPage(null));
    setError(null);
  }

  const loadIfNeeded = useEffectEvent(() => {
    if (error ? isOnline : !entries) loadNextPage();
  });
  useEffect(() => loadIfNeeded(), [isOnline]);

  return { entries, hasMore: nextCursor !== null, error, loadNextPage, reloadPages };
}
