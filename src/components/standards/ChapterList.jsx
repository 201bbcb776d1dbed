import { useMemo, useState } from "react";
import { View } from "react-native";
import { formatCount } from "../../lib/format";
import { useActions, useSessionState } from "../../store/hooks";
import { selectChapterSections } from "../../store/selectors/requirements";
import { styles } from "../../styles/components/standards/ChapterList.styles";
import AppText from "../AppText";
import CardRow from "../CardRow";
import EmptyState from "../EmptyState";
import List from "../List";
import ChapterActionsRow from "./ChapterActionsRow";
import ChapterRow from "./ChapterRow";
import DeleteDialog from "./DeleteDialog";
import RequirementRow from "./RequirementRow";

// A longer standard opens as a table of contents, unless one chapter holds all of it.
const MAX_EXPANDED_REQUIREMENT_COUNT = 50;

/** Flattens `sections` into list items. `isExpandedById` holds the chapters that the user toggled. */
function getItems(sections, isExpandedById, canEdit) {
  const totalCount = sections.reduce((sum, { requirements }) => sum + requirements.length, 0);

  return sections.flatMap((section) => {
    const { chapter, requirements } = section;
    const count = requirements.length;
    const isExpandedByDefault =
      count > 0 && (totalCount <= MAX_EXPANDED_REQUIREMENT_COUNT || count === totalCount);
    const isExpanded = isExpandedById[chapter.id] ?? isExpandedByDefault;
    const heading = { id: chapter.id, type: "chapter", section, isExpanded };
    if (!isExpanded) return [heading];

    const actions = canEdit ? [{ id: `${chapter.id}/actions`, type: "actions", section }] : [];
    const rows = requirements.map((requirement, index) => ({
      id: requirement.id,
      type: "requirement",
      requirement,
      isLast: index === count - 1,
    }));
    return [heading].concat(
      actions,
      count > 0 ? rows : { id: `${chapter.id}/empty`, type: "empty" },
    );
  });
}

/** The collapsible chapters of the standard with `standardId`, and their requirements. */
export default function ChapterList({ standardId, canEdit }) {
  const { deleteChapter } = useActions();
  const sections = useSessionState((state) => selectChapterSections(state, standardId));
  const [isExpandedById, setIsExpandedById] = useState({});
  const [deletingChapterId, setDeletingChapterId] = useState(null);
  const items = useMemo(
    () => getItems(sections, isExpandedById, canEdit),
    [sections, isExpandedById, canEdit],
  );
  const deletingSection = sections.find(({ chapter }) => chapter.id === deletingChapterId);

  function renderItem({ item, index }) {
    switch (item.type) {
      case "requirement":
        return <RequirementRow requirement={item.requirement} isLast={item.isLast} />;
      case "chapter":
        return (
          <View style={index > 0 && styles.laterChapter}>
            <ChapterRow
              chapter={item.section.chapter}
              progress={item.section.progress}
              isExpanded={item.isExpanded}
              onToggle={() => setIsExpandedById({ ...isExpandedById, [item.id]: !item.isExpanded })}
            />
          </View>
        );
      case "actions":
        return (
          <ChapterActionsRow
            chapter={item.section.chapter}
            onDelete={() => setDeletingChapterId(item.section.chapter.id)}
          />
        );
      default:
        return (
          <CardRow isLast>
            <AppText variant="secondary">No requirements in this chapter yet.</AppText>
          </CardRow>
        );
    }
  }

  const emptyState = (
    <EmptyState
      icon="format-list-checks"
      title="No requirements yet"
      message={
        canEdit
          ? "Import a spreadsheet, paste a list, or add them one at a time."
          : "They appear here once an Owner or a Consultant adds them."
      }
    />
  );
  return (
    <>
      <List
        data={items}
        renderItem={renderItem}
        getItemType={(item) => item.type}
        ListHeaderComponent={
          sections.every(({ requirements }) => requirements.length === 0) ? emptyState : null
        }
      />
      {deletingSection && (
        <DeleteDialog
          name={deletingSection.chapter.title}
          subject={`the chapter and its ${formatCount(deletingSection.requirements.length, "requirement")}`}
          requirements={deletingSection.requirements}
          onDelete={() => deleteChapter(deletingChapterId)}
          onDismiss={() => setDeletingChapterId(null)}
        />
      )}
    </>
  );
}
