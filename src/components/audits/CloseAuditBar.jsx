import { useState } from "react";
import { getClosingBlockers, getClosingBlockerError } from "../../domain/audits";
import { MESSAGE_BY_ERROR_CODE } from "../../lib/errorMessages";
import { useSessionState } from "../../store/hooks";
import { selectAuditFindings, selectAuditMeetings } from "../../store/selectors/audits";
import BottomBar from "../BottomBar";
import Button from "../Button";
import ErrorText from "../ErrorText";
import { formatClosingBlockers } from "./auditText";

/** The Close button of `audit`, under its blockers. Without any, it calls `onRequestClose`. */
export default function CloseAuditBar({ audit, onRequestClose }) {
  const meetings = useSessionState((state) => selectAuditMeetings(state, audit.id));
  const findings = useSessionState((state) => selectAuditFindings(state, audit.id));
  const [refusalCode, setRefusalCode] = useState(null);
  const blockers = getClosingBlockers(meetings, findings);
  const errorCode = getClosingBlockerError(blockers);
  const isRefused = errorCode !== null && errorCode === refusalCode;

  return (
    <BottomBar hint={isRefused ? undefined : formatClosingBlockers(blockers)}>
      <ErrorText message={isRefused ? MESSAGE_BY_ERROR_CODE[errorCode] : null} />
      <Button
        variant={errorCode ? "secondary" : "primary"}
        icon="lock-outline"
        label="Close audit"
        onPress={() => (errorCode ? setRefusalCode(errorCode) : onRequestClose())}
      />
    </BottomBar>
  );
}
