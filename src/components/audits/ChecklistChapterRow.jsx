import { View } from "react-native";
import { styles } from "../../styles/components/audits/ChecklistChapterRow.styles";
import CardRow from "../CardRow";
import Icon from "../Icon";
import ChapterTitle from "../standards/ChapterTitle";

/** The first row of a checklist `chapter`. `onToggle` collapses or expands the rows under it. */
export default function ChecklistChapterRow({ chapter, subtitle, isExpanded, onToggle }) {
  return (
    <View style={styles.chapter}>
      <CardRow isFirst isLast={!isExpanded} isExpanded={isExpanded} onPress={onToggle}>
        <ChapterTitle chapter={chapter} subtitle={subtitle}>
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} />
        </ChapterTitle>
      </CardRow>
    </View>
  );
}
