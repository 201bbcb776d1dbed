import { useRecyclingState } from "@shopify/flash-list";
import { View } from "react-native";
import { truncateText } from "../../lib/truncateText";
import { styles } from "../../styles/components/activity/EntryDetails.styles";
import Button from "../Button";
import EntryDetail from "./EntryDetail";

const MAX_PREVIEW_COUNT = 4;
const MAX_PREVIEW_LENGTH = 140;

const truncateValue = (text) => text && truncateText(text, MAX_PREVIEW_LENGTH);

/** The `details` of `entry`, from listEntryDetails. Long ones are truncated until expanded. */
export default function EntryDetails({ entry, details }) {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [entry.id]);
  const preview = details.slice(0, MAX_PREVIEW_COUNT).map((detail) => ({
    ...detail,
    oldText: truncateValue(detail.oldText),
    newText: truncateValue(detail.newText),
  }));
  const isTruncated = details.some(
    ({ oldText, newText }, index) =>
      oldText !== preview[index]?.oldText || newText !== preview[index]?.newText,
  );
  return (
    <View style={styles.details}>
      {(isExpanded ? details : preview).map((detail) => (
        <EntryDetail
          key={detail.field}
          detail={detail}
          isConflict={entry.activityType === "conflict"}
        />
      ))}
      {isTruncated && (
        <Button
          variant="link"
          label={isExpanded ? "Show less" : "Show all"}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}
