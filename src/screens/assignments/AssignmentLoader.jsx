import { useEffect, useEffectEvent, useState } from "react";
import ErrorState from "../../components/ErrorState";
import Header from "../../components/Header";
import { useReplaceScreen } from "../../components/hooks/useReplaceScreen";
import PullProgressCard from "../../components/PullProgressCard";
import Screen from "../../components/Screen";
import ScrollContent from "../../components/ScrollContent";
import Skeleton from "../../components/Skeleton";
import { useActions, useSessionState } from "../../store/hooks";
import { selectOrganisationsById } from "../../store/selectors/assignments";
import { selectRecords } from "../../store/selectors/records";

/**
 * Opens the organisation `orgId`, then replaces itself with `target.route` once its record is loaded
 * or a pull has confirmed its deletion. It is the only route kept when the organisation changes.
 */
export default function AssignmentLoader({ navigation, route }) {
  const { orgId, target, parentRoutes } = route.params;
  const { openOrganisation, pullOrganisation, syncNow } = useActions();
  const replaceScreen = useReplaceScreen();
  const openOrgId = useSessionState((state) => state.orgId);
  const isMember = useSessionState((state) => selectOrganisationsById(state).has(orgId));
  const hasRecord = useSessionState((state) =>
    selectRecords(state)[target.collection].has(target.id),
  );
  const { isLoaded, progress, error } = useSessionState((state) => state.replica);
  const [hasPulled, setHasPulled] = useState(false);
  const isOpen = openOrgId === orgId;
  const isReady = isOpen && (hasRecord || (hasPulled && isLoaded && !error));

  useEffect(() => {
    openOrganisation(orgId)
      .then(pullOrganisation)
      .then(() => setHasPulled(true));
  }, [openOrganisation, pullOrganisation, orgId]);

  const updateStack = useEffectEvent(() => {
    const resetStack = (routes) => navigation.reset({ index: routes.length - 1, routes });
    if (!isMember) {
      resetStack([{ name: "Organisations" }]);
    } else if (isOpen && !navigation.canGoBack()) {
      resetStack([{ name: "Tabs" }, ...parentRoutes, isReady ? target.route : route]);
    } else if (isReady) {
      replaceScreen(target.route.name, target.route.params);
    }
  });
  useEffect(() => updateStack(), [isMember, isOpen, isReady]);

  return (
    <Screen header={<Header title={target.title} />}>
      <ScrollContent>
        {error && progress === null && hasPulled ? (
          <ErrorState title="This isn't on your phone yet" error={error} onRetry={syncNow} />
        ) : (
          <>
            {!isLoaded && <PullProgressCard progress={progress} />}
            <Skeleton />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
