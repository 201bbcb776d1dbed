import { formatCount } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectTrend } from "../../store/selectors/trend";
import { styles } from "../../styles/components/dashboard/ComplianceCard.styles";
import AppText from "../AppText";
import Card from "../Card";
import ProgressRing from "../ProgressRing";
import { formatCompliance } from "../standards/progressText";
import WrappingColumn from "../WrappingColumn";
import Trend from "./Trend";

const RING_SIZE = 104;
const MIN_TEXT_WIDTH = 120;

function getCaption({ applicableCount, compliantCount, standards }) {
  if (applicableCount === 0)
    return "Your compliance appears here once a standard has requirements.";
  const scope = standards.length > 1 ? ` across ${standards.length} standards` : "";
  const remainingCount = applicableCount - compliantCount;
  if (remainingCount === 0) return `Every requirement is met${scope}.`;
  return `${formatCount(remainingCount, "requirement")} to go${scope}.`;
}

/** The organisation's overall percentage, with its counts and its trend. */
export default function ComplianceCard({ dashboard }) {
  const trend = useSessionState(selectTrend);
  return (
    <Card style={styles.card}>
      <ProgressRing percent={dashboard.overallPercent} size={RING_SIZE} />
      <WrappingColumn minWidth={MIN_TEXT_WIDTH} style={styles.text}>
        <AppText variant="section">{formatCompliance(dashboard)}</AppText>
        {trend ? (
          <Trend trend={trend} />
        ) : (
          <AppText variant="secondary">{getCaption(dashboard)}</AppText>
        )}
      </WrappingColumn>
    </Card>
  );
}
