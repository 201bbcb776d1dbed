import { View } from "react-native";
import { useSessionState } from "../store/hooks";
import { selectIsWaiting } from "../store/selectors/sync";
import { tones } from "../styles/theme";
import Icon from "./Icon";

/** A cloud icon, shown while the record with `recordId` has a change that is not yet sent. */
export default function WaitingMark({ recordId }) {
  const isWaiting = useSessionState((state) => selectIsWaiting(state, recordId));
  if (!isWaiting) return null;
  return (
    <View accessible role="img" aria-label="Waiting to sync">
      <Icon name="cloud-upload-outline" size={16} color={tones.warning.text} />
    </View>
  );
}
