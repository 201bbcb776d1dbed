import { createNativeStackNavigator } from "@react-navigation/native-stack";
import StandardDetail from "../screens/standards/StandardDetail";
import TrainingDetail from "../screens/training/TrainingDetail";

const Stack = createNativeStackNavigator();

/**
 * Returns a tab's stack: `HomeScreen`, and the screens that keep the tab bar. The root stack has
 * those screens too, for links from a screen that covers the tabs. `navigate` picks the nearest
 * stack, so Back always returns to the screen with the link.
 */
export function createTabStack(HomeScreen) {
  return function TabStack() {
    return (
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="TabHome" component={HomeScreen} />
        <Stack.Screen name="StandardDetail" component={StandardDetail} />
        <Stack.Screen name="TrainingDetail" component={TrainingDetail} />
      </Stack.Navigator>
    );
  };
}
