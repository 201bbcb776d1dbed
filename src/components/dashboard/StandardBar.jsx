import { formatPercent } from "../../lib/format";
import AppText from "../AppText";
import RowContent from "../RowContent";
import ComplianceBar from "../standards/ComplianceBar";

/** A standard's name and percentage over its bar. `progress` is an item of a dashboard's standards. */
export default function StandardBar({ progress }) {
  const { code, title } = progress;
  const isCodeInTitle = title.startsWith(code);
  return (
    <>
      <RowContent
        title={isCodeInTitle ? title : code}
        subtitle={isCodeInTitle ? undefined : title}
        trailing={<AppText variant="section">{formatPercent(progress.percent)}</AppText>}
      />
      <ComplianceBar progress={progress} />
    </>
  );
}
