import { getErrorMessage } from "../lib/errorMessages";
import EmptyState from "./EmptyState";
import { useAsyncAction } from "./hooks/useAsyncAction";

/** Explains a failed load's `error`, with a Retry button that awaits `onRetry`. */
export default function ErrorState({ error, onRetry, title = "This didn't load" }) {
  const [retryLoad, isRetrying] = useAsyncAction(onRetry);
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="danger"
      title={title}
      message={getErrorMessage(error)}
      action={{ label: "Retry", icon: "refresh", isBusy: isRetrying, onPress: () => retryLoad() }}
    />
  );
}
