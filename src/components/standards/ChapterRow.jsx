import { formatCount, formatPercent } from "../../lib/format";
import AppText from "../AppText";
import CardRow from "../CardRow";
import Icon from "../Icon";
import WaitingMark from "../WaitingMark";
import ChapterTitle from "./ChapterTitle";
import { formatCompliance } from "./progressText";

/** The heading of a chapter's card, which expands and collapses it. A search gives `matchCount`. */
export default function ChapterRow({ chapter, progress, matchCount, isExpanded, onToggle }) {
  const name = `${chapter.code} ${chapter.title}`.trim();
  const summary = matchCount
    ? formatCount(matchCount, "match", "matches")
    : formatCompliance(progress);
  return (
    <CardRow
      isFirst
      isLast={!isExpanded}
      isExpanded={isExpanded}
      accessibilityLabel={`${name}, ${summary}`}
      onPress={onToggle}
    >
      <ChapterTitle
        chapter={chapter}
        subtitle={(matchCount > 0 || progress.applicableCount > 0) && summary}
      >
        <WaitingMark recordId={chapter.id} />
        <AppText variant="row">{formatPercent(progress.percent)}</AppText>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} />
      </ChapterTitle>
    </CardRow>
  );
}
