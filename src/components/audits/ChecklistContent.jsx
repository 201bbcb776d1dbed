import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";
import { isClosed } from "../../domain/audits";
import { useSessionState } from "../../store/hooks";
import { selectAuditResults, selectChecklist } from "../../store/selectors/audits";
import { selectCan } from "../../store/selectors/organisations";
import { styles } from "../../styles/components/audits/ChecklistContent.styles";
import CardRow from "../CardRow";
import EmptyState from "../EmptyState";
import FilterChips from "../FilterChips";
import Icon from "../Icon";
import List from "../List";
import NoMatchState from "../NoMatchState";
import SearchField from "../SearchField";
import SectionHeader from "../SectionHeader";
import ChapterTitle from "../standards/ChapterTitle";
import RefusedChanges from "../sync/RefusedChanges";
import { createItemFilter, getChecklistItems } from "./checklistItems";
import ChecklistNoteDialog from "./ChecklistNoteDialog";
import ChecklistRow from "./ChecklistRow";
import { useCanRecord } from "./useCanRecord";

const EMPTY_STATES = {
  all: { title: "Nothing to check", message: "The standards in scope have no requirements yet." },
  closed: { title: "Nothing was checked", message: "This audit closed with an empty checklist." },
  unchecked: { title: "All checked", message: "Every requirement in scope has a result." },
  gaps: { title: "No gaps", message: "Requirements marked as a gap appear here." },
};

const NO_FILTER = { value: "all", isMatch: createItemFilter("all", []) };

function getEmptyState(audit, filter) {
  return EMPTY_STATES[filter === "all" && isClosed(audit) ? "closed" : filter];
}

function getFilterOptions(audit, { requirementCount, checkedCount, gapCount }) {
  return [
    { value: "all", label: "All" },
    { value: "unchecked", label: "To check", count: requirementCount - checkedCount },
    { value: "gaps", label: "Gaps", count: gapCount },
  ].filter(({ value }) => value !== "unchecked" || !isClosed(audit));
}

/** The searchable, collapsible chapters of the checklist of `audit`. */
export default function ChecklistContent({ audit }) {
  const navigation = useNavigation();
  const checklist = useSessionState((state) => selectChecklist(state, audit));
  const results = useSessionState((state) => selectAuditResults(state, audit));
  const canRecord = useCanRecord(audit.id);
  const canEditStandards = useSessionState((state) => selectCan(state, "edit_standards"));
  const [filter, setFilter] = useState(NO_FILTER);
  const [query, setQuery] = useState("");
  const [isExpandedById, setIsExpandedById] = useState({});
  const [noteItem, setNoteItem] = useState(null);
  const searchText = useDeferredValue(query).trim();

  const items = useMemo(
    () =>
      getChecklistItems(checklist, { query: searchText, isMatch: filter.isMatch, isExpandedById }),
    [checklist, filter, searchText, isExpandedById],
  );

  function clearSearch() {
    setQuery("");
    setFilter(NO_FILTER);
  }

  function renderItem({ item: { id, type, ...content } }) {
    if (type === "standard") {
      return <SectionHeader title={content.title} style={styles.standard} />;
    }
    if (type === "chapter") {
      const { chapter, subtitle, isExpanded } = content;
      return (
        <View style={styles.chapter}>
          <CardRow
            isFirst
            isLast={!isExpanded}
            isExpanded={isExpanded}
            onPress={() => setIsExpandedById({ ...isExpandedById, [id]: !isExpanded })}
          >
            <ChapterTitle chapter={chapter} subtitle={subtitle}>
              <Icon name={isExpanded ? "chevron-up" : "chevron-down"} />
            </ChapterTitle>
          </CardRow>
        </View>
      );
    }
    return (
      <ChecklistRow
        auditId={audit.id}
        item={content.item}
        canMark={canRecord && content.isInScope}
        isLast={content.isLast}
        onEditNote={setNoteItem}
      />
    );
  }

  const isEmpty = checklist.requirementCount === 0 && checklist.formerItems.length === 0;
  const [standardId] = audit.standardIds;
  const addAction = isEmpty &&
    canEditStandards &&
    standardId &&
    !isClosed(audit) && {
      label: "Add requirements",
      onPress: () => navigation.navigate("StandardDetail", { standardId }),
    };
  const controls = (
    <View style={styles.controls}>
      <RefusedChanges recordId={audit.id} />
      {!isEmpty && (
        <>
          <SearchField value={query} onChange={setQuery} placeholder="Find a code or word" />
          <FilterChips
            options={getFilterOptions(audit, checklist)}
            value={filter.value}
            onChange={(value) => setFilter({ value, isMatch: createItemFilter(value, results) })}
          />
        </>
      )}
    </View>
  );
  return (
    <>
      <List
        data={items}
        renderItem={renderItem}
        ListHeaderComponent={controls}
        ListEmptyComponent={
          searchText ? (
            <NoMatchState title="No requirements match" onClear={clearSearch} />
          ) : (
            <EmptyState
              icon="format-list-checks"
              {...getEmptyState(audit, filter.value)}
              action={addAction}
            />
          )
        }
      />
      {noteItem && (
        <ChecklistNoteDialog
          auditId={audit.id}
          item={noteItem}
          onDismiss={() => setNoteItem(null)}
        />
      )}
    </>
  );
}
