import { useAuthActions } from "../../store/hooks";
import { styles } from "../../styles/components/settings/ReminderPermissionCard.styles";
import { colors } from "../../styles/theme";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import Card from "../Card";
import { useAsyncAction } from "../hooks/useAsyncAction";
import IconTile from "../IconTile";
import RowContent from "../RowContent";

/** Explains reminders before the system asks for permission. `onDecline` adds a Not now button. */
export default function ReminderPermissionCard({ onDecline, onAnswered }) {
  const { requestNotificationPermission } = useAuthActions();
  const [requestPermission, isRequesting] = useAsyncAction(async () => {
    await requestNotificationPermission();
    await onAnswered?.();
  });
  return (
    <Card tone="accent" style={styles.card}>
      <RowContent
        leading={<IconTile icon="bell-ring-outline" tone="accent" style={styles.icon} />}
        title="Get reminders on this phone"
        subtitle="The day before a task is due, and an hour before a meeting or training session."
        subtitleColor={colors.labelText}
      />
      <ButtonRow>
        {onDecline && <Button variant="secondary" label="Not now" onPress={onDecline} />}
        <Button
          label="Turn on"
          accessibilityLabel="Turn on reminders"
          isBusy={isRequesting}
          onPress={() => requestPermission()}
        />
      </ButtonRow>
    </Card>
  );
}
