import { createNativeStackNavigator } from "@react-navigation/native-stack";
import ConfirmEmail from "../screens/accounts/ConfirmEmail";
import NameForm from "../screens/accounts/NameForm";
import ActivityLog from "../screens/activity/ActivityLog";
import AssignmentLoader from "../screens/assignments/AssignmentLoader";
import Assignments from "../screens/assignments/Assignments";
import AuditChecklist from "../screens/audits/AuditChecklist";
import AuditDetail from "../screens/audits/AuditDetail";
import AuditForm from "../screens/audits/AuditForm";
import FindingDetail from "../screens/audits/FindingDetail";
import FindingForm from "../screens/audits/FindingForm";
import MeetingDetail from "../screens/audits/MeetingDetail";
import MeetingForm from "../screens/audits/MeetingForm";
import InviteForm from "../screens/members/InviteForm";
import Members from "../screens/members/Members";
import OrganisationForm from "../screens/organisations/OrganisationForm";
import Organisations from "../screens/organisations/Organisations";
import StandardReports from "../screens/reports/StandardReports";
import Settings from "../screens/settings/Settings";
import ChapterForm from "../screens/standards/ChapterForm";
import CopyStandard from "../screens/standards/CopyStandard";
import ImportRequirements from "../screens/standards/ImportRequirements";
import RequirementDetail from "../screens/standards/RequirementDetail";
import RequirementForm from "../screens/standards/RequirementForm";
import StandardDetail from "../screens/standards/StandardDetail";
import StandardForm from "../screens/standards/StandardForm";
import WaitingToSync from "../screens/sync/WaitingToSync";
import EvidenceViewer from "../screens/tasks/EvidenceViewer";
import TaskDetail from "../screens/tasks/TaskDetail";
import TaskForm from "../screens/tasks/TaskForm";
import TrainingDetail from "../screens/training/TrainingDetail";
import TrainingForm from "../screens/training/TrainingForm";
import TrainingHistory from "../screens/training/TrainingHistory";
import { useAuthState, useSessionState } from "../store/hooks";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

export default function SignedInNavigator() {
  const hasName = useAuthState((state) => state.user.displayName !== "");
  const orgId = useSessionState((state) => state.orgId);

  // A new navigationKey removes the group's routes, so no screen outlives its organisation. The
  // stack then restarts at its first screen: Tabs, or Organisations when none is open.
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasName ? (
        <Stack.Group navigationKey={orgId ?? "none"}>
          {orgId !== null && (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="Members" component={Members} />
              <Stack.Screen name="ActivityLog" component={ActivityLog} />
              <Stack.Screen name="InviteForm" component={InviteForm} />
              <Stack.Screen name="StandardForm" component={StandardForm} />
              <Stack.Screen name="StandardDetail" component={StandardDetail} />
              <Stack.Screen name="ChapterForm" component={ChapterForm} />
              <Stack.Screen name="RequirementDetail" component={RequirementDetail} />
              <Stack.Screen name="RequirementForm" component={RequirementForm} />
              <Stack.Screen name="ImportRequirements" component={ImportRequirements} />
              <Stack.Screen name="CopyStandard" component={CopyStandard} />
              <Stack.Screen name="StandardReports" component={StandardReports} />
              <Stack.Screen name="TaskForm" component={TaskForm} />
              <Stack.Screen name="TaskDetail" component={TaskDetail} />
              <Stack.Screen name="EvidenceViewer" component={EvidenceViewer} />
              <Stack.Screen name="AuditChecklist" component={AuditChecklist} />
              <Stack.Screen name="AuditDetail" component={AuditDetail} />
              <Stack.Screen name="AuditForm" component={AuditForm} />
              <Stack.Screen name="FindingDetail" component={FindingDetail} />
              <Stack.Screen name="FindingForm" component={FindingForm} />
              <Stack.Screen name="MeetingDetail" component={MeetingDetail} />
              <Stack.Screen name="MeetingForm" component={MeetingForm} />
              <Stack.Screen name="TrainingForm" component={TrainingForm} />
              <Stack.Screen name="TrainingDetail" component={TrainingDetail} />
              <Stack.Screen name="TrainingHistory" component={TrainingHistory} />
            </>
          )}
          <Stack.Screen name="Organisations" component={Organisations} />
          <Stack.Screen name="OrganisationForm" component={OrganisationForm} />
          <Stack.Screen name="Assignments" component={Assignments} />
          <Stack.Screen name="Settings" component={Settings} />
          <Stack.Screen name="ConfirmEmail" component={ConfirmEmail} />
          <Stack.Screen name="WaitingToSync" component={WaitingToSync} />
        </Stack.Group>
      ) : (
        <Stack.Screen name="NameForm" component={NameForm} />
      )}
      <Stack.Screen
        name="AssignmentLoader"
        component={AssignmentLoader}
        options={{ animation: "fade" }}
      />
    </Stack.Navigator>
  );
}
