import { memo } from "react";
import { View } from "react-native";
import { splitInstant, wasDoneOffline } from "../../domain/instants";
import { formatInstant } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectMembersById } from "../../store/selectors/records";
import { styles } from "../../styles/components/activity/EntryRow.styles";
import AppText from "../AppText";
import CardRow from "../CardRow";
import { useBreakPoints } from "../hooks/useBreakPoints";
import IconTile from "../IconTile";
import { listEntryDetails } from "./detailText";
import EntryDetails from "./EntryDetails";
import EntryLink from "./EntryLink";
import { getEntrySentence } from "./entrySentences";

/** One `entry` of the activity log. The other props are CardRow's. */
function EntryRow({ entry, ...rowProps }) {
  const membersById = useSessionState(selectMembersById);
  const fitText = useBreakPoints();
  const { action, icon, tone, statedFields = [] } = getEntrySentence(entry);
  const getUserName = (userId) => membersById.get(userId)?.displayName || "Someone";
  const details = listEntryDetails(entry, statedFields, getUserName);
  const captionParts = [
    splitInstant(entry.at).time,
    entry.parentLabel,
    wasDoneOffline(entry) && `Done offline on ${formatInstant(entry.clientTime)}`,
  ];
  return (
    <CardRow {...rowProps}>
      <View style={styles.entry}>
        <IconTile icon={icon} tone={tone} size={32} isRound />
        <View style={styles.body}>
          <EntryLink entry={entry}>
            <AppText>
              <AppText variant="row">{entry.byUserName || "Someone"}</AppText>
              {` ${fitText(action, "body")}`}
            </AppText>
            <AppText variant="secondary">{captionParts.filter(Boolean).join(" · ")}</AppText>
          </EntryLink>
          {details.length > 0 && <EntryDetails entry={entry} details={details} />}
        </View>
      </View>
    </CardRow>
  );
}

export default memo(EntryRow);
