import { View } from "react-native";
import { formatPercent } from "../../lib/format";
import { styles } from "../../styles/components/standards/ChapterRow.styles";
import AppText from "../AppText";
import CardRow from "../CardRow";
import Icon from "../Icon";
import WaitingMark from "../WaitingMark";
import ChapterTitle from "./ChapterTitle";
import { formatCompliance, formatRatio } from "./progressText";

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
      <ChapterTitle chapter={chapter}>
        <WaitingMark recordId={chapter.id} />
        <View style={styles.figures}>
          <AppText variant="row">{formatPercent(progress.percent)}</AppText>
          {progress.applicableCount > 0 && (
            <AppText variant="secondary">{formatRatio(progress)}</AppText>
          )}
        </View>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} />
      </ChapterTitle>
    </CardRow>
  );
}
