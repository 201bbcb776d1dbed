import { useActions, useSessionState } from "../store/hooks";
import { selectLoadState } from "../store/selectors/sync";
import ErrorState from "./ErrorState";
import PullProgressCard from "./PullProgressCard";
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
          <PullProgressCard progress={progress} />
          <Skeleton />
        </>
      )}
    </ScrollContent>
  );
}
