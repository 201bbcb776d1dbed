import { formatCount, formatPercent } from "../../lib/format";
import AppText from "../AppText";
import CardRow from "../CardRow";
import Icon from "../Icon";
import WaitingMark from "../WaitingMark";
import { formatChapterName } from "./chapterText";
import ChapterTitle from "./ChapterTitle";
import { formatCompliance } from "./progressText";

function formatSummary({ requirements, matches, progress }, isFiltered) {
  if (isFiltered) return formatCount(matches.length, "match", "matches");
  if (requirements.length === 0) return "No requirements";
  return progress.applicableCount === 0 ? "Not applicable" : formatCompliance(progress);
}

/** The heading that expands and collapses a chapter's `section`. `isFiltered` counts its matches. */
export default function ChapterRow({ section, isFiltered, isExpanded, onToggle }) {
  const { chapter, progress } = section;
  const summary = formatSummary(section, isFiltered);
  return (
    <CardRow
      isFirst
      isLast={!isExpanded}
      isExpanded={isExpanded}
      accessibilityLabel={`${formatChapterName(chapter)}, ${summary}`}
      onPress={onToggle}
    >
      <ChapterTitle chapter={chapter} subtitle={section.requirements.length > 0 && summary}>
        <WaitingMark recordId={chapter.id} />
        {section.requirements.length > 0 && (
          <AppText variant="row">{formatPercent(progress.percent)}</AppText>
        )}
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} />
      </ChapterTitle>
    </CardRow>
  );
}
