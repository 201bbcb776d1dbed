import { useRef, useState } from "react";
import { useToasts } from "./useToasts";

/**
 * Returns `[runAction, isRunning]`. `runAction(...args)` awaits `action`, ignores calls while one is running and
 * never rejects: an error goes to `onError`, by default a toast. `successMessage` is also a toast.
 */
export function useAsyncAction(action, { successMessage, onError } = {}) {
  const { showSuccess, showError } = useToasts();
  const [isRunning, setIsRunning] = useState(false);
  // A ref, because a second press can arrive before the state update renders.
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
      if (successMessage) showSuccess(successMessage);
    } catch (error) {
      (onError ?? showError)(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
