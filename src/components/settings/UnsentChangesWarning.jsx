import { useNavigation } from "@react-navigation/native";
import { formatCount } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectUnsentCount } from "../../store/selectors/sync";
import Callout from "../Callout";

/** In a dialog, counts the unsent changes, if any. `message` states the consequence. */
export default function UnsentChangesWarning({ tone, message, onDismiss }) {
  const navigation = useNavigation();
  const unsentCount = useSessionState(selectUnsentCount);
  if (unsentCount === 0) return null;

  function showUnsentChanges() {
    onDismiss();
    navigation.navigate("WaitingToSync");
  }

  return (
    <Callout
      tone={tone}
      icon="cloud-alert-outline"
      title={`${formatCount(unsentCount, "change")} not sent yet`}
      message={message}
      action={{ label: "See unsent changes", onPress: showUnsentChanges }}
    />
  );
}
