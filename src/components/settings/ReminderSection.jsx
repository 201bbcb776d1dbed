import { View } from "react-native";
import { useActions, useAuthState, useServices, useSessionState } from "../../store/hooks";
import Callout from "../Callout";
import { useToasts } from "../hooks/useToasts";
import SectionHeader from "../SectionHeader";
import ReminderPermissionCard from "./ReminderPermissionCard";
import SettingsRow from "./SettingsRow";
import SwitchRow from "./SwitchRow";

const ROWS_BY_PREFERENCE = {
  remindsOfTasks: {
    icon: "checkbox-marked-circle-outline",
    title: "Tasks",
    subtitle: "At 09:00 the day before",
  },
  remindsOfMeetings: {
    icon: "clipboard-search-outline",
    title: "Audit meetings",
    subtitle: "An hour before",
  },
  remindsOfTraining: { icon: "school-outline", title: "Training", subtitle: "An hour before" },
};

/** The reminder switches, with a prompt for each system permission that they lack. */
export default function ReminderSection() {
  const { notifications } = useServices();
  const { updatePreferences } = useActions();
  const { showError } = useToasts();
  const permission = useAuthState((state) => state.notificationPermission);
  const preferences = useSessionState((state) => state.preferences);
  const hasAlarmRow = permission === "granted" && notifications.needsExactAlarmConsent;
  const openSystemSettings = () => notifications.openSystemSettings().catch(showError);

  return (
    <>
      <SectionHeader title="Reminders" detail="All organisations" />
      {permission === "undetermined" && <ReminderPermissionCard />}
      {permission === "denied" && (
        <Callout
          icon="bell-off-outline"
          title="Notifications are off for Tickmark"
          message="You won't get reminders until you allow them in your phone's settings. The tabs still show what needs you."
          action={{ label: "Open phone settings", onPress: openSystemSettings }}
        />
      )}
      <View>
        {Object.entries(ROWS_BY_PREFERENCE).map(([name, row], index, rows) => (
          <SwitchRow
            key={name}
            {...row}
            isFirst={index === 0}
            isLast={index === rows.length - 1 && !hasAlarmRow}
            isOn={preferences[name]}
            onChange={(isOn) => updatePreferences({ [name]: isOn }).catch(showError)}
          />
        ))}
        {hasAlarmRow && (
          <SettingsRow
            isLast
            icon="alarm"
            title="Reminders arriving late?"
            subtitle="Allow Alarms & reminders in your phone's settings"
            hasChevron
            onPress={openSystemSettings}
          />
        )}
      </View>
    </>
  );
}
