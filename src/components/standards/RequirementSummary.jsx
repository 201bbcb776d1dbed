import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { REQUIREMENT_STATUS_LABELS } from "../../lib/labels";
import { useSessionState } from "../../store/hooks";
import { selectChaptersById, selectStandardsById } from "../../store/selectors/records";
import { selectRequirementSummary } from "../../store/selectors/requirements";
import { styles } from "../../styles/components/standards/RequirementSummary.styles";
import AppText from "../AppText";
import Callout from "../Callout";
import ChipRow from "../ChipRow";
import { REQUIREMENT_STATUS_APPEARANCE } from "../statusAppearance";
import RefusedChanges from "../sync/RefusedChanges";
import WaitingMark from "../WaitingMark";
import { formatFullReason } from "./statusReasonText";

/** A requirement's position, its text, and its status with the reason. */
export default function RequirementSummary({ requirement }) {
  const { id, standardId, chapterId, code, text, applicable, notApplicableReason } = requirement;
  const standard = useSessionState((state) => selectStandardsById(state).get(standardId));
  const chapter = useSessionState((state) => selectChaptersById(state).get(chapterId));
  const summary = useSessionState(
    useShallow((state) => selectRequirementSummary(state, requirement)),
  );
  return (
    <View style={styles.summary}>
      <View>
        <AppText variant="label">{`${standard.code} · ${chapter.title}`}</AppText>
        <ChipRow>
          <AppText role="heading" variant="title" style={styles.code}>
            {code}
          </AppText>
          <WaitingMark recordId={id} />
        </ChipRow>
      </View>
      <AppText selectable style={styles.text}>
        {text}
      </AppText>
      <Callout
        {...REQUIREMENT_STATUS_APPEARANCE[summary.status]}
        title={REQUIREMENT_STATUS_LABELS[summary.status]}
        message={applicable ? formatFullReason(summary) : notApplicableReason}
      />
      <RefusedChanges recordId={standardId} />
    </View>
  );
}
