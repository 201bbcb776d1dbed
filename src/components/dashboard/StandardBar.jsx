import { formatPercent } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { selectStandardsById } from "../../store/selectors/records";
import AppText from "../AppText";
import RowContent from "../RowContent";
import ComplianceBar from "../standards/ComplianceBar";

/** A standard's name and percentage over its bar. `progress` is an item of a dashboard's standards. */
export default function StandardBar({ progress }) {
  const { id, code, title } = progress;
  const version = useSessionState((state) => selectStandardsById(state).get(id)?.version);
  const isCodeInTitle = title.startsWith(code);
  return (
    <>
      <RowContent
        title={isCodeInTitle ? title : code}
        subtitle={[!isCodeInTitle && title, version].filter(Boolean).join(" · ")}
        trailing={<AppText variant="section">{formatPercent(progress.percent)}</AppText>}
      />
      <ComplianceBar progress={progress} />
    </>
  );
}
