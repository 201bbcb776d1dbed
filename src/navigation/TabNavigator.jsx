import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes } from "../styles/theme";
import { TAB_BAR_OPTIONS } from "./tabOptions";

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  const insets = useSafeAreaInsets();
  const tabBarStyle = { height: sizes.tabBar + insets.bottom };

  return <Tab.Navigator screenOptions={{ ...TAB_BAR_OPTIONS, tabBarStyle }}></Tab.Navigator>;
}
