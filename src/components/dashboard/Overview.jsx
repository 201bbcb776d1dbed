import { useSessionState } from "../../store/hooks";
import { selectGuideSteps } from "../../store/selectors/dashboard";
import { selectRole } from "../../store/selectors/organisations";
import ScrollContent from "../ScrollContent";
import NoStandardsState from "../standards/NoStandardsState";
import ActivityLogRow from "./ActivityLogRow";
import ComplianceCard from "./ComplianceCard";
import FirstPullCard from "./FirstPullCard";
import FirstRunGuide from "./FirstRunGuide";
import MyTasksRow from "./MyTasksRow";
import ReassignmentRow from "./ReassignmentRow";
import ReminderPrompt from "./ReminderPrompt";
import StandardBars from "./StandardBars";
import TaskCountTiles from "./TaskCountTiles";
import UpcomingCard from "./UpcomingCard";

/** A column of independent cards over `dashboard`, the result of selectDashboard. */
export default function Overview({ dashboard, onShowOverdue }) {
  const guideSteps = useSessionState(selectGuideSteps);
  const isMember = useSessionState(selectRole) === "member";
  const { standards, applicableCount, openCount, awaitingReviewCount } = dashboard;
  const hasGuide = guideSteps.length > 0;
  const hasRecords = applicableCount + openCount + awaitingReviewCount > 0;
  return (
    <ScrollContent isRefreshable>
      <FirstPullCard />
      {isMember && <MyTasksRow />}
      <ComplianceCard dashboard={dashboard} />
      {hasGuide && <FirstRunGuide steps={guideSteps} standards={standards} />}
      {hasRecords && <TaskCountTiles counts={dashboard} onShowOverdue={onShowOverdue} />}
      <ReassignmentRow />
      <ReminderPrompt />
      {standards.length > 0 && <StandardBars standards={standards} />}
      {standards.length === 0 && !hasGuide && <NoStandardsState />}
      <UpcomingCard dashboard={dashboard} />
      {hasRecords && <ActivityLogRow />}
    </ScrollContent>
  );
}
