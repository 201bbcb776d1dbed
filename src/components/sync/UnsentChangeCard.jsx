import { useState } from "react";
import { getDelayMessage, getErrorMessage } from "../../lib/errorMessages";
import { formatInstant } from "../../lib/format";
import { useActions, useSessionState } from "../../store/hooks";
import { selectIsOnline } from "../../store/selectors/sync";
import { styles } from "../../styles/components/sync/UnsentChangeCard.styles";
import { tones } from "../../styles/theme";
import AppText from "../AppText";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import Card from "../Card";
import Chip from "../Chip";
import ChipRow from "../ChipRow";
import RowContent from "../RowContent";
import UploadProgress from "../tasks/UploadProgress";
import ChangeContent from "./ChangeContent";
import DiscardChangeDialog from "./DiscardChangeDialog";

const CHIPS = {
  refused: { label: "Refused", tone: "danger", icon: "alert-circle" },
  waiting: { label: "Waiting", tone: "warning", icon: "cloud-upload-outline" },
  sending: { label: "Sending", tone: "info", icon: "progress-upload" },
};

function describeStatus({ isRefused, isBehindRefusal, state, errorCode }, isOnline) {
  if (isRefused) return { chip: CHIPS.refused, reason: getErrorMessage({ code: errorCode }) };
  if (isBehindRefusal) {
    return { chip: CHIPS.waiting, reason: "Waits until you retry or discard a refused change." };
  }
  if (!isOnline) return { chip: CHIPS.waiting, reason: "Will be sent when you're back online." };
  if (state === "sending") return { chip: CHIPS.sending };
  const reason = getDelayMessage(errorCode) ?? "Will be sent as soon as the server can take it.";
  return { chip: CHIPS.waiting, reason };
}

/** One `change` of selectQueueItems, with Retry and Discard. `organisationName` is optional. */
export default function UnsentChangeCard({ change, organisationName }) {
  const { retryMutation } = useActions();
  const isOnline = useSessionState(selectIsOnline);
  const isConnected = useSessionState((state) => state.isConnected);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { id, title, details, evidence, clientTime, isRefused, isBehindRefusal } = change;
  const { chip, reason } = describeStatus(change, isOnline);
  const isSending = chip === CHIPS.sending;
  const canRetry = isRefused || (isConnected && !isBehindRefusal && !isSending);

  return (
    <Card style={isRefused && styles.refused}>
      <ChipRow>
        <Chip {...chip} />
        <AppText variant="secondary" style={styles.origin}>
          {[organisationName, formatInstant(clientTime)].filter(Boolean).join(" · ")}
        </AppText>
      </ChipRow>
      <RowContent title={title} subtitle={reason} subtitleColor={tones[chip.tone].text} />
      {isSending && evidence && <UploadProgress fileName={evidence.fileName} />}
      {details.length > 0 && <ChangeContent change={change} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label="Discard"
          accessibilityLabel={`Discard: ${title}`}
          onPress={() => setIsDiscarding(true)}
        />
        {canRetry && (
          <Button
            label="Retry"
            icon="refresh"
            accessibilityLabel={`Retry: ${title}`}
            onPress={() => retryMutation(id)}
          />
        )}
      </ButtonRow>
      {isDiscarding && (
        <DiscardChangeDialog change={change} onDismiss={() => setIsDiscarding(false)} />
      )}
    </Card>
  );
}
