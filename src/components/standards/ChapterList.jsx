import { useMemo, useState } from "react";
import { View } from "react-native";
import { useActions, useSessionState } from "../../store/hooks";
import { selectRefusedChanges } from "../../store/selectors/syncQueue";
import { styles } from "../../styles/components/standards/ChapterList.styles";
import AppText from "../AppText";
import CardRow from "../CardRow";
import List from "../List";
import NoMatchState from "../NoMatchState";
import RefusedChanges from "../sync/RefusedChanges";
import ChapterActionsRow from "./ChapterActionsRow";
import { createChapterItems, hasCriteria } from "./chapterItems";
import ChapterRow from "./ChapterRow";
import ChapterSelectionRow from "./ChapterSelectionRow";
import { describeChapterContents } from "./chapterText";
import DeleteDialog from "./DeleteDialog";
import RequirementRow from "./RequirementRow";

const NO_TOGGLES = {};

/**
 * The collapsible chapters of the standard with `standardId`, with the matches of `search`, from
 * useRequirementSearch. `emptyState` precedes the chapters of a standard without requirements.
 */
export default function ChapterList({
  standardId,
  search,
  selection,
  canEdit,
  hasFloatingButton,
  emptyState,
}) {
  const { sections, criteria } = search;
  const { deleteChapter } = useActions();
  // Toggles last until the criteria change, so that a collapsed chapter hides no new match.
  const [toggles, setToggles] = useState(null);
  const isExpandedById = toggles?.criteria === criteria ? toggles.isExpandedById : NO_TOGGLES;
  const [deletingChapterId, setDeletingChapterId] = useState(null);
  const hasActions = canEdit && !selection.isActive && !hasCriteria(criteria);
  const items = useMemo(
    () => createChapterItems(sections, { criteria, isExpandedById, hasActions }),
    [sections, criteria, isExpandedById, hasActions],
  );
  const hasRefusedChanges = useSessionState(
    (state) => selectRefusedChanges(state, standardId).length > 0,
  );
  const deletingSection = sections.find(({ chapter }) => chapter.id === deletingChapterId);

  function renderHeading({ id, section, isExpanded }) {
    const toggleChapter = () =>
      setToggles({ criteria, isExpandedById: { ...isExpandedById, [id]: !isExpanded } });
    return selection.isActive ? (
      <ChapterSelectionRow
        section={section}
        selection={selection}
        isExpanded={isExpanded}
        onToggle={toggleChapter}
      />
    ) : (
      <ChapterRow
        section={section}
        isFiltered={hasCriteria(criteria)}
        isExpanded={isExpanded}
        onToggle={toggleChapter}
      />
    );
  }

  function clearSearch() {
    search.setQuery("");
    search.setFilter("any");
  }

  function renderItem({ item, index }) {
    switch (item.type) {
      case "requirement":
        return (
          <RequirementRow
            requirement={item.requirement}
            isLast={item.isLast}
            isSelected={selection.selectedIds?.has(item.id)}
            onSelect={selection.isAllowed ? selection.setSelected : undefined}
          />
        );
      case "chapter":
        return <View style={index > 0 && styles.laterChapter}>{renderHeading(item)}</View>;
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

  const header = (
    <View style={(emptyState || hasRefusedChanges) && styles.header}>
      <RefusedChanges recordId={standardId} />
      {emptyState}
    </View>
  );
  return (
    <>
      <List
        data={items}
        renderItem={renderItem}
        hasFloatingButton={hasFloatingButton}
        scrollResetKey={criteria}
        ListHeaderComponent={header}
        ListEmptyComponent={
          emptyState ? null : <NoMatchState title="No requirements match" onClear={clearSearch} />
        }
      />
      {deletingSection && (
        <DeleteDialog
          name={deletingSection.chapter.title}
          subject={describeChapterContents(deletingSection.requirements.length)}
          requirements={deletingSection.requirements}
          onDelete={() => deleteChapter(deletingChapterId)}
          onDismiss={() => setDeletingChapterId(null)}
        />
      )}
    </>
  );
}
