import { useState } from "react";
import Overview from "../../components/dashboard/Overview";
import OverdueTasks from "../../components/dashboard/OverdueTasks";
import StandardsBreakdown from "../../components/dashboard/StandardsBreakdown";
import OrganisationGate from "../../components/OrganisationGate";
import OrganisationHeader from "../../components/OrganisationHeader";
import Screen from "../../components/Screen";
import SegmentedControl from "../../components/SegmentedControl";
import { useSessionState } from "../../store/hooks";
import { selectDashboard } from "../../store/selectors/progress";

const VIEW_OPTIONS = [
  { value: "overview", label: "Overview" },
  { value: "standards", label: "Standards" },
  { value: "overdue", label: "Overdue" },
];

export default function Dashboard() {
  const dashboard = useSessionState(selectDashboard);
  const [view, setView] = useState("overview");

  // Until the first pull ends, `dashboard` is the server's summary, which has no task list.
  function renderView() {
    if (view === "overdue") {
      return (
        <OrganisationGate>
          <OverdueTasks />
        </OrganisationGate>
      );
    }
    if (!dashboard) return <OrganisationGate />;
    if (view === "standards") return <StandardsBreakdown standards={dashboard.standards} />;
    return <Overview dashboard={dashboard} onShowOverdue={() => setView("overdue")} />;
  }

  const header = (
    <OrganisationHeader>
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
    </OrganisationHeader>
  );
  return <Screen header={header}>{renderView()}</Screen>;
}
