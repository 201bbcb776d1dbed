import { useRecyclingState } from "@shopify/flash-list";
import { View } from "react-native";
import { styles } from "../../styles/components/activity/EntryDetails.styles";
import Button from "../Button";
import EntryDetail from "./EntryDetail";

const MAX_PREVIEW_COUNT = 4;
const MAX_PREVIEW_LENGTH = 140;

function shortenText(text) {
  const characters = Array.from(text ?? "");
  if (characters.length <= MAX_PREVIEW_LENGTH) return text;
  return `${characters.slice(0, MAX_PREVIEW_LENGTH).join("")}…`;
}

/** The `details` of `entry`, from listEntryDetails. Long ones are shortened until asked for. */
export default function EntryDetails({ entry, details }) {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [entry.id]);
  const preview = details.slice(0, MAX_PREVIEW_COUNT).map((detail) => ({
    ...detail,
    oldText: shortenText(detail.oldText),
    newText: shortenText(detail.newText),
  }));
  const isShortened = details.some(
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
      {isShortened && (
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
