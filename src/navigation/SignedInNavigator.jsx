import { createNativeStackNavigator } from "@react-navigation/native-stack";
import ConfirmEmail from "../screens/accounts/ConfirmEmail";
import NameForm from "../screens/accounts/NameForm";
import InviteForm from "../screens/members/InviteForm";
import Members from "../screens/members/Members";
import OrganisationForm from "../screens/organisations/OrganisationForm";
import Organisations from "../screens/organisations/Organisations";
import Settings from "../screens/settings/Settings";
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
              <Stack.Screen name="InviteForm" component={InviteForm} />
            </>
          )}
          <Stack.Screen name="Organisations" component={Organisations} />
          <Stack.Screen name="OrganisationForm" component={OrganisationForm} />
          <Stack.Screen name="Settings" component={Settings} />
          <Stack.Screen name="ConfirmEmail" component={ConfirmEmail} />
        </Stack.Group>
      ) : (
        <Stack.Screen name="NameForm" component={NameForm} />
      )}
    </Stack.Navigator>
  );
}
