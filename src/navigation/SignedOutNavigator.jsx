import { createNativeStackNavigator } from "@react-navigation/native-stack";
import CodeRequest from "../screens/accounts/CodeRequest";
import CodeSignIn from "../screens/accounts/CodeSignIn";
import PasswordReset from "../screens/accounts/PasswordReset";
import SignIn from "../screens/accounts/SignIn";
import SignUp from "../screens/accounts/SignUp";

const Stack = createNativeStackNavigator();

export default function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignIn} />
      <Stack.Screen name="SignUp" component={SignUp} />
      <Stack.Screen name="CodeRequest" component={CodeRequest} />
      <Stack.Screen name="CodeSignIn" component={CodeSignIn} />
      <Stack.Screen name="PasswordReset" component={PasswordReset} />
    </Stack.Navigator>
  );
}
