import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { getPresenceLabel } from "../../lib/labels";
import { useActions } from "../../store/hooks";
import { styles } from "../../styles/components/training/ParticipantRow.styles";
import { tones } from "../../styles/theme";
import Avatar from "../Avatar";
import Button from "../Button";
import { useAsyncAction } from "../hooks/useAsyncAction";
import RowContent from "../RowContent";
import PresenceChip from "./PresenceChip";
import PresenceToggle from "./PresenceToggle";

const TOGGLES = [
  { value: true, icon: "check", color: tones.success.graphic },
  { value: false, icon: "close", color: tones.neutral.text },
];

/** An item of selectParticipants. With `canMark`, pressing the current mark removes it. */
export default function ParticipantRow({ sessionId, participant, canMark, isUpcoming }) {
  const { member, present, isInvited } = participant;
  const isFormerMember = member.status === "removed";
  const navigation = useNavigation();
  const { markAttendance } = useActions();
  const [setPresent] = useAsyncAction((value) => markAttendance(sessionId, member.userId, value));
  const notes = [
    canMark && getPresenceLabel(present),
    !isInvited && "Added on the day",
    isFormerMember && "No longer a member",
  ];

  const toggles = (
    <View style={styles.toggles}>
      {TOGGLES.map(({ value, icon, color }) => (
        <PresenceToggle
          key={icon}
          label={`${member.displayName}: ${getPresenceLabel(value)}`}
          icon={icon}
          color={color}
          isChecked={present === value}
          onPress={() => setPresent(present === value ? null : value)}
        />
      ))}
    </View>
  );
  // The Members screen, which opens everyone else's history, omits former members.
  const historyButton = isFormerMember && (
    <Button
      variant="link"
      label="Training history"
      accessibilityLabel={`Training history of ${member.displayName}`}
      style={styles.historyButton}
      onPress={() => navigation.navigate("TrainingHistory", { userId: member.userId })}
    />
  );
  return (
    <RowContent
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={notes.filter(Boolean).join(" · ")}
      subtitleColor={canMark && present ? tones.success.text : undefined}
      trailing={canMark ? toggles : <PresenceChip present={present} isUpcoming={isUpcoming} />}
    >
      {historyButton}
    </RowContent>
  );
}
