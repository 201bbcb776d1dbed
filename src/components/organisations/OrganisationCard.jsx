import { View } from "react-native";
import { getDateAtOffset } from "../../domain/dates";
import { hasPermission } from "../../domain/permissions";
import { ROLE_LABELS, SECTOR_LABELS } from "../../lib/labels";
import { styles } from "../../styles/components/organisations/OrganisationCard.styles";
import { colors } from "../../styles/theme";
import { formatAuditCountdown } from "../audits/auditText";
import Card from "../Card";
import Chip from "../Chip";
import ChipRow from "../ChipRow";
import { useIsNarrowWindow } from "../hooks/useIsNarrowWindow";
import { useNowMs } from "../hooks/useNowMs";
import Icon from "../Icon";
import ProgressRing from "../ProgressRing";
import RowContent from "../RowContent";

function formatAuditChip({ nextAudit, utcOffsetMinutes }, nowMs) {
  const today = getDateAtOffset(nowMs, utcOffsetMinutes);
  // The list is cached, so its audit may have ended since.
  if (!nextAudit || nextAudit.endDate < today) return null;
  return `Audit ${formatAuditCountdown(nextAudit, today).toLowerCase()}`;
}

/** One `organisation` of the user's list. `isOpen` marks the one that the tabs show. */
export default function OrganisationCard({ organisation, isOpen, onPress }) {
  const { name, sector, role, overallPercent, overdueCount, awaitingReviewCount } = organisation;
  const reviewCount = hasPermission(role, "review_tasks") ? awaitingReviewCount : 0;
  const auditLabel = formatAuditChip(organisation, useNowMs());
  const isNarrow = useIsNarrowWindow();
  const chips = (overdueCount + reviewCount > 0 || auditLabel) && (
    <ChipRow style={!isNarrow && styles.chips}>
      {overdueCount > 0 && <Chip tone="danger" label={`${overdueCount} overdue`} />}
      {reviewCount > 0 && <Chip tone="warning" label={`${reviewCount} to review`} />}
      {auditLabel && <Chip label={auditLabel} />}
    </ChipRow>
  );
  return (
    <Card onPress={onPress} style={[styles.card, isOpen && styles.open]}>
      <RowContent
        leading={<ProgressRing percent={overallPercent} />}
        title={name}
        subtitle={`${SECTOR_LABELS[sector]} · ${ROLE_LABELS[role]}`}
        hasChevron={!isOpen}
        trailing={
          isOpen && (
            <View accessible role="img" aria-label="Currently open">
              <Icon name="check-circle" color={colors.text} />
            </View>
          )
        }
      >
        {!isNarrow && chips}
      </RowContent>
      {isNarrow && chips}
    </Card>
  );
}
