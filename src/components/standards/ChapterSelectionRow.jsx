import { Pressable } from "react-native";
import { getAssignableIds } from "../../domain/requirementLists";
import { useSessionState } from "../../store/hooks";
import { selectCountWithoutTask } from "../../store/selectors/requirements";
import { styles } from "../../styles/components/standards/ChapterSelectionRow.styles";
import { colors, mixins } from "../../styles/theme";
import CardRow from "../CardRow";
import CheckboxIcon from "../CheckboxIcon";
import IconButton from "../IconButton";
import { formatChapterName } from "./chapterText";
import ChapterTitle from "./ChapterTitle";

function formatSubtitle(totalCount, selectedCount, countWithoutTask) {
  const total = totalCount.toLocaleString("en");
  if (totalCount === 0) return "Nothing to assign";
  if (selectedCount > 0) return `${selectedCount.toLocaleString("en")} of ${total} selected`;
  if (countWithoutTask === 0) return "All have a task";
  return `${countWithoutTask.toLocaleString("en")} of ${total} without a task`;
}

/** A chapter's heading while `selection` is active: it selects all of the section's `matches`. */
export default function ChapterSelectionRow({ section, selection, isExpanded, onToggle }) {
  const { chapter, matches } = section;
  const countWithoutTask = useSessionState((state) => selectCountWithoutTask(state, matches));
  const ids = getAssignableIds(matches);
  const selectedCount = ids.filter((id) => selection.selectedIds.has(id)).length;
  const isChecked = selectedCount > 0 && (selectedCount === ids.length || "mixed");
  const name = formatChapterName(chapter);
  const subtitle = formatSubtitle(ids.length, selectedCount, countWithoutTask);

  return (
    <CardRow isFirst isLast={!isExpanded} isChecked={isChecked === true} style={styles.row}>
      <Pressable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={`${name}, ${subtitle}`}
        disabled={ids.length === 0}
        onPress={() => selection.setSelected(ids, isChecked !== true)}
        style={({ pressed }) => [styles.checkbox, pressed && mixins.pressed]}
      >
        <CheckboxIcon isChecked={isChecked} />
        <ChapterTitle chapter={chapter} subtitle={subtitle} style={styles.title} />
      </Pressable>
      <IconButton
        icon={isExpanded ? "chevron-up" : "chevron-down"}
        label={`${isExpanded ? "Collapse" : "Expand"} ${name}`}
        color={colors.secondaryText}
        onPress={onToggle}
      />
    </CardRow>
  );
}
