import { useActions, useAuthState, useSessionState } from "../../store/hooks";
import { selectHasReminders } from "../../store/selectors/assignments";
import { useAsyncAction } from "../hooks/useAsyncAction";
import ReminderPermissionCard from "../settings/ReminderPermissionCard";

/** Offers the notification permission while a reminder is planned and the user has not answered. */
export default function ReminderPrompt() {
  const { updatePreferences } = useActions();
  const canAsk = useAuthState((state) => state.notificationPermission === "undetermined");
  const isVisible = useSessionState(
    (state) => canAsk && !state.preferences.isReminderPromptDismissed && selectHasReminders(state),
  );
  const [dismissPrompt] = useAsyncAction(() =>
    updatePreferences({ isReminderPromptDismissed: true }),
  );
  if (!isVisible) return null;
  // Android can ask again after a refusal, so an answer dismisses the prompt too.
  return <ReminderPermissionCard onDecline={() => dismissPrompt()} onAnswered={dismissPrompt} />;
}
