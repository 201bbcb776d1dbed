import { View } from "react-native";
import { formatCount } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectBlockedChanges } from "../../store/selectors/sync";
import AppText from "../AppText";

const MAX_LISTED_COUNT = 10;

/** Lists the changes that `mutationId` blocks, grouped by the effect of discarding it. */
export default function BlockedChanges({ mutationId }) {
  const { dependents, followers } = useSessionState((state) =>
    selectBlockedChanges(state, mutationId),
  );
  const groups = [
    { heading: "These will be discarded too", changes: dependents },
    { heading: "These will still be sent", changes: followers },
  ];
  return groups
    .filter(({ changes }) => changes.length > 0)
    .map(({ heading, changes }) => (
      <View key={heading}>
        <AppText variant="label">{heading}</AppText>
        {changes.slice(0, MAX_LISTED_COUNT).map(({ id, title }) => (
          <AppText key={id}>{`• ${title}`}</AppText>
        ))}
        {changes.length > MAX_LISTED_COUNT && (
          <AppText>{`and ${formatCount(changes.length - MAX_LISTED_COUNT, "more change")}`}</AppText>
        )}
      </View>
    ));
}
