import { formatPercent } from "../../lib/format";
import AppText from "../AppText";
import RowContent from "../RowContent";
import ComplianceBar from "../standards/ComplianceBar";

/** A standard's name and percentage over its bar. `progress` is an item of a dashboard's standards. */
export default function StandardBar({ progress }) {
  return (
    <>
      <RowContent
        title={progress.code}
        subtitle={progress.title}
        trailing={<AppText variant="section">{formatPercent(progress.percent)}</AppText>}
      />
      <ComplianceBar progress={progress} />
    </>
  );
}
