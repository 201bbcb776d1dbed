import { StackActions, useNavigation } from "@react-navigation/native";
import { useSessionState } from "../../store/hooks";
import { selectOrganisationsById } from "../../store/selectors/assignments";
import { selectRecords } from "../../store/selectors/records";
import { useToasts } from "../hooks/useToasts";
import { getAssignmentTarget } from "./assignmentTargets";

/**
 * Returns `openAssignment(assignment, options)`, which shows it whichever organisation is open.
 * - `params` are added to those of its screen.
 * - `parentRoutes` go between the tabs and that screen if the organisation changes.
 * - `shouldReplace` closes the current screen.
 */
export function useOpenAssignment() {
  const navigation = useNavigation();
  const { showError } = useToasts();
  const openOrgId = useSessionState((state) => state.orgId);
  const organisationsById = useSessionState(selectOrganisationsById);
  const records = useSessionState(selectRecords);

  return function openAssignment({ id, kind, orgId }, options = {}) {
    const { params, parentRoutes = [], shouldReplace = false } = options;
    const target = getAssignmentTarget({ id, kind }, params);
    const loader = { name: "AssignmentLoader", params: { orgId, target, parentRoutes } };

    if (!organisationsById.has(orgId)) {
      showError({ code: "not_a_member" });
    } else if (orgId === openOrgId) {
      const route = records[target.collection].has(id) ? target.route : loader;
      const createAction = shouldReplace ? StackActions.replace : StackActions.push;
      navigation.dispatch(createAction(route.name, route.params));
    } else {
      // Unlike a change of organisation, a reset lets an open form ask before it is discarded.
      navigation.reset({ index: 0, routes: [loader] });
    }
  };
}
