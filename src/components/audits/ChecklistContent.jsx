import { useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";
import { isClosed } from "../../domain/audits";
import { useSessionState } from "../../store/hooks";
import { selectAuditResults, selectChecklist } from "../../store/selectors/audits";
import { styles } from "../../styles/components/audits/ChecklistContent.styles";
import FilterChips from "../FilterChips";
import List from "../List";
import NoMatchState from "../NoMatchState";
import SearchField from "../SearchField";
import SectionHeader from "../SectionHeader";
import RefusedChanges from "../sync/RefusedChanges";
import ChecklistChapterRow from "./ChecklistChapterRow";
import ChecklistEmptyState from "./ChecklistEmptyState";
import { createItemFilter, getChecklistItems } from "./checklistItems";
import ChecklistRow from "./ChecklistRow";
import { useCanRecord } from "./useCanRecord";

const NO_FILTER = { value: "all", isMatch: createItemFilter("all", []) };
const NO_TOGGLED_CHAPTERS = {};

function getFilterOptions(audit, { requirementCount, checkedCount, gapCount }) {
  return [
    { value: "all", label: "All" },
    { value: "unchecked", label: "To check", count: requirementCount - checkedCount },
    { value: "gaps", label: "Gaps", count: gapCount },
  ].filter(({ value }) => value !== "unchecked" || !isClosed(audit));
}

/** The searchable, collapsible chapters of the checklist of `audit`. `onEditNote` gets an item. */
export default function ChecklistContent({ audit, onEditNote }) {
  const checklist = useSessionState((state) => selectChecklist(state, audit));
  const results = useSessionState((state) => selectAuditResults(state, audit));
  const canRecord = useCanRecord(audit.id);
  const [filter, setFilter] = useState(NO_FILTER);
  const [query, setQuery] = useState("");
  const [isExpandedById, setIsExpandedById] = useState(NO_TOGGLED_CHAPTERS);
  const searchText = useDeferredValue(query).trim();

  const items = useMemo(
    () =>
      getChecklistItems(checklist, { query: searchText, isMatch: filter.isMatch, isExpandedById }),
    [checklist, filter, searchText, isExpandedById],
  );

  // A chapter that the user collapsed would hide the matches of a new query.
  function changeQuery(nextQuery) {
    setQuery(nextQuery);
    setIsExpandedById(NO_TOGGLED_CHAPTERS);
  }

  function clearSearch() {
    changeQuery("");
    setFilter(NO_FILTER);
  }

  function renderItem({ item: { id, type, ...content } }) {
    if (type === "standard") {
      const { code, version } = content.standard;
      return <SectionHeader title={code} detail={version} style={styles.standard} />;
    }
    if (type === "chapter") {
      const toggleChapter = () =>
        setIsExpandedById({ ...isExpandedById, [id]: !content.isExpanded });
      return <ChecklistChapterRow {...content} onToggle={toggleChapter} />;
    }
    return (
      <ChecklistRow
        auditId={audit.id}
        item={content.item}
        canMark={canRecord && content.isInScope}
        isLast={content.isLast}
        onEditNote={onEditNote}
      />
    );
  }

  const hasItems = checklist.requirementCount > 0 || checklist.formerItems.length > 0;
  const controls = (
    <View style={styles.controls}>
      <RefusedChanges recordId={audit.id} />
      {hasItems && (
        <>
          <SearchField value={query} onChange={changeQuery} placeholder="Find a code or word" />
          <FilterChips
            options={getFilterOptions(audit, checklist)}
            value={filter.value}
            onChange={(value) => setFilter({ value, isMatch: createItemFilter(value, results) })}
          />
        </>
      )}
    </View>
  );
  const emptyState = searchText ? (
    <NoMatchState title="No requirements match" onClear={clearSearch} />
  ) : (
    <ChecklistEmptyState audit={audit} filter={filter.value} />
  );
  return (
    <List
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={controls}
      ListEmptyComponent={emptyState}
    />
  );
}
