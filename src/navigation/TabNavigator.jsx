import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Audits from "../screens/audits/Audits";
import Dashboard from "../screens/dashboard/Dashboard";
import Standards from "../screens/standards/Standards";
import Tasks from "../screens/tasks/Tasks";
import Training from "../screens/training/Training";
import { useSessionState } from "../store/hooks";
import { selectRole } from "../store/selectors/organisations";
import { selectTaskBadgeCount } from "../store/selectors/tasks";
import { sizes } from "../styles/theme";
import { createTabStack } from "./createTabStack";
import { TAB_BAR_OPTIONS, getTabOptions } from "./tabOptions";

const Tab = createBottomTabNavigator();
const DashboardStack = createTabStack(Dashboard);
const StandardsStack = createTabStack(Standards);
const TrainingStack = createTabStack(Training);

export default function TabNavigator() {
  const insets = useSafeAreaInsets();
  const isMember = useSessionState(selectRole) === "member";
  const taskBadgeCount = useSessionState(selectTaskBadgeCount);
  const tabBarStyle = { height: sizes.tabBar + insets.bottom };

  return (
    <Tab.Navigator screenOptions={{ ...TAB_BAR_OPTIONS, tabBarStyle }}>
      <Tab.Screen
        name="Dashboard"
        component={DashboardStack}
        options={{ ...getTabOptions("Dashboard", "view-dashboard"), popToTopOnBlur: true }}
      />
      {!isMember && (
        <Tab.Screen
          name="Standards"
          component={StandardsStack}
          options={getTabOptions("Standards", "book-open-variant")}
        />
      )}
      <Tab.Screen
        name="Tasks"
        component={Tasks}
        options={getTabOptions(
          isMember ? "My tasks" : "Tasks",
          "checkbox-marked-circle",
          taskBadgeCount,
        )}
      />
      {!isMember && (
        <Tab.Screen
          name="Audits"
          component={Audits}
          options={getTabOptions("Audits", "clipboard-search")}
        />
      )}
      <Tab.Screen
        name="Training"
        component={TrainingStack}
        options={getTabOptions("Training", "school")}
      />
    </Tab.Navigator>
  );
}
