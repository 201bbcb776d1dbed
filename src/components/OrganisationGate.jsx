import { useActions, useSessionState } from "../store/hooks";
import { selectLoadState } from "../store/selectors/sync";
import AppText from "./AppText";
import Card from "./Card";
import ErrorState from "./ErrorState";
import ProgressBar from "./ProgressBar";
import ScrollContent from "./ScrollContent";
import Skeleton from "./Skeleton";

/** Renders `children` once the open organisation has loaded; until then, a skeleton or the error. */
export default function OrganisationGate({ children }) {
  const { status, progress, error } = useSessionState(selectLoadState);
  const { syncNow } = useActions();
  if (status === "ready") return children;

  return (
    <ScrollContent>
      {status === "error" ? (
        <ErrorState error={error} onRetry={syncNow} />
      ) : (
        <>
          {progress !== null && (
            <Card>
              <AppText variant="row">Saving this organisation for offline use</AppText>
              <ProgressBar progress={progress} label="Download progress" />
            </Card>
          )}
          <Skeleton />
        </>
      )}
    </ScrollContent>
  );
}
