import AuditCard from "../../components/audits/AuditCard";
import EmptyState from "../../components/EmptyState";
import FloatingButton from "../../components/FloatingButton";
import List from "../../components/List";
import OrganisationGate from "../../components/OrganisationGate";
import OrganisationHeader from "../../components/OrganisationHeader";
import Screen from "../../components/Screen";
import SectionHeader from "../../components/SectionHeader";
import { AUDIT_STATUS_LABELS } from "../../lib/labels";
import { useSessionState } from "../../store/hooks";
import { selectAuditsByStatus } from "../../store/selectors/audits";
import { selectCan } from "../../store/selectors/organisations";
import { styles } from "../../styles/screens/audits/Audits.styles";

const STATUS_ORDER = ["in_progress", "planned", "closed"];

function renderItem({ item }) {
  if (item.isHeading) {
    return <SectionHeader title={AUDIT_STATUS_LABELS[item.id]} style={styles.heading} />;
  }
  return <AuditCard audit={item} />;
}

export default function Audits({ navigation }) {
  const auditsByStatus = useSessionState(selectAuditsByStatus);
  const canPlan = useSessionState((state) => selectCan(state, "edit_audits"));
  const items = STATUS_ORDER.filter((status) => auditsByStatus.has(status)).flatMap((status) => [
    { id: status, isHeading: true },
    ...auditsByStatus.get(status),
  ]);
  const hasFloatingButton = canPlan && items.length > 0;
  const planAction = { label: "Plan audit", onPress: () => navigation.navigate("AuditForm") };

  const emptyState = (
    <EmptyState
      icon="clipboard-search-outline"
      title="No audits yet"
      message={
        canPlan
          ? "Plan an internal audit to find the gaps before the assessors do."
          : "Audits appear here once an Owner or a Consultant plans one."
      }
      action={canPlan && planAction}
    />
  );
  return (
    <Screen header={<OrganisationHeader />}>
      <OrganisationGate>
        <List
          data={items}
          renderItem={renderItem}
          getItemType={(item) => (item.isHeading ? "heading" : "audit")}
          ListEmptyComponent={emptyState}
          hasFloatingButton={hasFloatingButton}
        />
        {hasFloatingButton && <FloatingButton {...planAction} />}
      </OrganisationGate>
    </Screen>
  );
}
