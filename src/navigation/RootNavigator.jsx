import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { NavigationContainer } from "@react-navigation/native";
import { useFonts } from "expo-font";
import DialogHost from "../components/DialogHost";
import NoticeHost from "../components/NoticeHost";
import StartFailure from "../screens/StartFailure";
import { useAuthState, useServices } from "../store/hooks";
import { navigationTheme } from "../styles/theme";
import ReminderTapHandler from "./ReminderTapHandler";
import SignedInNavigator from "./SignedInNavigator";
import SignedOutNavigator from "./SignedOutNavigator";

export default function RootNavigator() {
  const { hideSplashScreen } = useServices();
  const authStatus = useAuthState((state) => state.status);
  const [isFontLoaded, fontError] = useFonts(MaterialCommunityIcons.font);
  if (authStatus === "loading" || !(isFontLoaded || fontError)) return null;
  if (authStatus === "startFailed") return <StartFailure />;

  // DialogHost is innermost, so that dialogs in its portal can use the store and navigation.
  return (
    <NavigationContainer theme={navigationTheme} onReady={hideSplashScreen}>
      <DialogHost>
        {authStatus === "signedIn" ? (
          <>
            <SignedInNavigator />
            <NoticeHost />
            <ReminderTapHandler />
          </>
        ) : (
          <SignedOutNavigator />
        )}
      </DialogHost>
    </NavigationContainer>
  );
}
