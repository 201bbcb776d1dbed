import { useMemo, useState } from "react";
import { View } from "react-native";
import { formatCount } from "../../lib/format";
import { useActions } from "../../store/hooks";
import { styles } from "../../styles/components/standards/ChapterList.styles";
import AppText from "../AppText";
import CardRow from "../CardRow";
import EmptyState from "../EmptyState";
import List from "../List";
import NoMatchState from "../NoMatchState";
import ChapterActionsRow from "./ChapterActionsRow";
import ChapterRow from "./ChapterRow";
import ChapterSelectionRow from "./ChapterSelectionRow";
import DeleteDialog from "./DeleteDialog";
import RequirementRow from "./RequirementRow";

// A longer standard opens as a table of contents, unless one chapter holds all of it.
const MAX_EXPANDED_REQUIREMENT_COUNT = 50;

const NO_TOGGLES = {};

const isNarrowed = ({ query, filter }) => query !== "" || filter !== "any";

/** Flattens `sections` into list items. `isExpandedById` holds the chapters that the user toggled. */
function getItems(sections, criteria, isExpandedById, hasActions) {
  const totalCount = sections.reduce((sum, { matches }) => sum + matches.length, 0);
  const expandsAll = criteria.query !== "" || totalCount <= MAX_EXPANDED_REQUIREMENT_COUNT;

  return sections.flatMap((section) => {
    const { chapter, matches } = section;
    const count = matches.length;
    if (count === 0 && isNarrowed(criteria)) return [];
    const isExpandedByDefault = count > 0 && (expandsAll || count === totalCount);
    const isExpanded = isExpandedById[chapter.id] ?? isExpandedByDefault;
    const heading = { id: chapter.id, type: "chapter", section, isExpanded };
    if (!isExpanded) return [heading];

    const actions = hasActions ? [{ id: `${chapter.id}/actions`, type: "actions", section }] : [];
    const rows = matches.map((requirement, index) => ({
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

/** A standard's collapsible chapters, with the matches of `search`, from useRequirementSearch. */
export default function ChapterList({ search, selection, canEdit }) {
  const { sections, criteria } = search;
  const { deleteChapter } = useActions();
  // Toggles last until the criteria change, so that a collapsed chapter hides no new match.
  const [toggles, setToggles] = useState(null);
  const isExpandedById = toggles?.criteria === criteria ? toggles.isExpandedById : NO_TOGGLES;
  const [deletingChapterId, setDeletingChapterId] = useState(null);
  const hasActions = canEdit && !selection.isActive && !isNarrowed(criteria);
  const items = useMemo(
    () => getItems(sections, criteria, isExpandedById, hasActions),
    [sections, criteria, isExpandedById, hasActions],
  );
  const isEmpty = sections.every(({ requirements }) => requirements.length === 0);
  const deletingSection = sections.find(({ chapter }) => chapter.id === deletingChapterId);

  function renderHeading({ id, section, isExpanded }) {
    const onToggle = () =>
      setToggles({ criteria, isExpandedById: { ...isExpandedById, [id]: !isExpanded } });
    return selection.isActive ? (
      <ChapterSelectionRow
        section={section}
        selection={selection}
        isExpanded={isExpanded}
        onToggle={onToggle}
      />
    ) : (
      <ChapterRow
        chapter={section.chapter}
        progress={section.progress}
        matchCount={isNarrowed(criteria) ? section.matches.length : undefined}
        isExpanded={isExpanded}
        onToggle={onToggle}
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

        scrollResetKey={criteria}
        ListHeaderComponent={isEmpty ? emptyState : null}
        ListEmptyComponent={
          isEmpty ? null : <NoMatchState title="No requirements match" onClear={clearSearch} />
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
