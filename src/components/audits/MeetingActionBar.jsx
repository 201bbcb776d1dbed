import { useNavigation } from "@react-navigation/native";
import BottomBar from "../BottomBar";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import { useCanRecord } from "./useCanRecord";

/** Navigates from `meeting`, which a reminder may have opened, to its audit or its form. */
export default function MeetingActionBar({ meeting: { id: meetingId, auditId } }) {
  const navigation = useNavigation();
  const canRecord = useCanRecord(auditId);
  return (
    <BottomBar>
      <ButtonRow>
        <Button
          variant="secondary"
          label="Open audit"
          onPress={() => navigation.popTo("AuditDetail", { auditId })}
        />
        {canRecord && (
          <Button
            label="Record meeting"
            onPress={() => navigation.navigate("MeetingForm", { meetingId })}
          />
        )}
      </ButtonRow>
    </BottomBar>
  );
}
