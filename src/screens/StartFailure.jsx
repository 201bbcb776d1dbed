import BottomBar from "../components/BottomBar";
import Button from "../components/Button";
import Callout from "../components/Callout";
import { useAsyncAction } from "../components/hooks/useAsyncAction";
import RecoveryLayout from "../components/recovery/RecoveryLayout";
import { useAuthActions } from "../store/hooks";

/** Replaces the navigator when the signed-in user's session could not start. */
export default function StartFailure() {
  const { retryStart } = useAuthActions();
  const [retry, isRetrying] = useAsyncAction(() => retryStart({ shouldClearCache: false }));
  const [clearCache, isClearing] = useAsyncAction(() => retryStart({ shouldClearCache: true }));
  const footer = (
    <BottomBar hint="If it happens again, clear the cache. You'll need a connection afterwards.">
      <Button label="Try again" isBusy={isRetrying} onPress={retry} />
      <Button variant="secondary" label="Clear cache" isBusy={isClearing} onPress={clearCache} />
    </BottomBar>
  );
  return (
    <RecoveryLayout message="Tickmark couldn't start." footer={footer}>
      <Callout
        tone="success"
        icon="shield-check-outline"
        message="Unsent work stays on this phone until it has synced, whichever button you choose."
      />
    </RecoveryLayout>
  );
}
