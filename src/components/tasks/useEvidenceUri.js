import { useEffect, useEffectEvent, useState } from "react";
import { useActions, useSessionState } from "../../store/hooks";
import { selectIsOnline } from "../../store/selectors/sync";

/**
 * Returns `{uri, error, retryLoad}` for the local copy of `evidence`, which is downloaded if missing.
 * Both values are undefined while it loads.
 */
export function useEvidenceUri(evidence) {
  const { getEvidenceUri } = useActions();
  const isOnline = useSessionState(selectIsOnline);
  const [result, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);
  const { id, uploadState } = evidence;
  const loadUri = useEffectEvent(() => getEvidenceUri(evidence));

  // A finished upload moves the file, and a reconnection may let a failed download succeed.
  useEffect(() => {
    let isCancelled = false;
    loadUri().then(
      (uri) => isCancelled || setResult({ id, uri }),
      (error) => isCancelled || setResult({ id, error }),
    );
    return () => {
      isCancelled = true;
    };
  }, [id, uploadState, isOnline, attemptCount]);

  function retryLoad() {
    setResult({});
    setAttemptCount(attemptCount + 1);
  }

  // A recycled list row holds the previous item's result until its own arrives.
  return result.id === id ? { uri: result.uri, error: result.error, retryLoad } : { retryLoad };
}
