import { getErrorMessage } from "../../lib/errorMessages";
import { useActions, useSessionState } from "../../store/hooks";
import { selectLoadState } from "../../store/selectors/sync";
import Callout from "../Callout";
import { useAsyncAction } from "../hooks/useAsyncAction";
import PullProgressCard from "../PullProgressCard";

/** The progress or failure of the first pull, while the server's figures are on screen. */
export default function FirstPullCard() {
  const { status, progress, error } = useSessionState(selectLoadState);
  const { syncNow } = useActions();
  const [retryPull, isRetrying] = useAsyncAction(syncNow);

  if (status === "error") {
    return (
      <Callout
        tone="danger"
        icon="cloud-alert-outline"
        title="Only these figures have loaded"
        message={getErrorMessage(error)}
        action={{ label: "Retry", icon: "refresh", isBusy: isRetrying, onPress: () => retryPull() }}
      />
    );
  }
  return <PullProgressCard progress={progress} />;
}
