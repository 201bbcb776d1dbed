import { formatPercent } from "../../lib/format";
import AppText from "../AppText";
import CardRow from "../CardRow";
import Icon from "../Icon";
import WaitingMark from "../WaitingMark";
import ChapterTitle from "./ChapterTitle";
import { formatCompliance } from "./progressText";

/** The heading of a chapter's card, which expands and collapses it. */
export default function ChapterRow({ chapter, progress, isExpanded, onToggle }) {
  const name = `${chapter.code} ${chapter.title}`.trim();
  return (
    <CardRow
      isFirst
      isLast={!isExpanded}
      isExpanded={isExpanded}
      accessibilityLabel={`${name}, ${formatCompliance(progress)}`}
      onPress={onToggle}
    >
      <ChapterTitle
        chapter={chapter}
        subtitle={progress.applicableCount > 0 && formatCompliance(progress)}
      >
        <WaitingMark recordId={chapter.id} />
        <AppText variant="row">{formatPercent(progress.percent)}</AppText>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} />
      </ChapterTitle>
    </CardRow>
  );
}
