import Header from "../../components/Header";
import HeaderSummary from "../../components/HeaderSummary";
import ArchiveCard from "../../components/reports/ArchiveCard";
import GapReportCard from "../../components/reports/GapReportCard";
import ReportNotices from "../../components/reports/ReportNotices";
import Screen from "../../components/Screen";
import ScrollContent from "../../components/ScrollContent";
import RecordGate from "../../components/RecordGate";
import { useSessionState } from "../../store/hooks";
import { selectUnsentStandardCount } from "../../store/selectors/reports";

export default function StandardReports({ route }) {
  const { standardId } = route.params;
  const unsentCount = useSessionState(selectUnsentStandardCount);
  return (
    <RecordGate title="Reports" collection="standards" recordId={standardId}>
      {({ code, title, version }) => (
        <Screen
          header={
            <Header title="Reports">
              <HeaderSummary title={code} subtitle={[title, version].filter(Boolean).join(" · ")} />
            </Header>
          }
        >
          <ScrollContent>
            <ReportNotices unsentCount={unsentCount} />
            <GapReportCard standardId={standardId} />
            <ArchiveCard standardId={standardId} />
          </ScrollContent>
        </Screen>
      )}
    </RecordGate>
  );
}
