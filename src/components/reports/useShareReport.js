import { useEffect, useRef, useState } from "react";
import { getErrorMessage } from "../../lib/errorMessages";
import { useSessionState } from "../../store/hooks";
import { useAsyncAction } from "../hooks/useAsyncAction";

/**
 * Returns the props of a Button that runs `onShare({signal})`, and the message of its last error.
 * The signal aborts on unmounting.
 */
export function useShareReport(onShare) {
  const isConnected = useSessionState((state) => state.isConnected);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  const [error, setError] = useState(null);
  const [share, isBusy] = useAsyncAction(
    () => {
      setError(null);
      controllerRef.current = new AbortController();
      return onShare({ signal: controllerRef.current.signal });
    },
    { onError: setError },
  );
  return {
    buttonProps: { isBusy, isDisabled: !isConnected, onPress: () => share() },
    errorMessage: error && getErrorMessage(error),
  };
}
