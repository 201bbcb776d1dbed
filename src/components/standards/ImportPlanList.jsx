import { useMemo, useState } from "react";
import { View } from "react-native";
import { isLayoutRow } from "../../domain/importPlan";
import { groupByKeys } from "../../domain/records";
import { formatCount } from "../../lib/format";
import { styles } from "../../styles/components/standards/ImportPlanList.styles";
import AppText from "../AppText";
import CardRow from "../CardRow";
import Icon from "../Icon";
import List from "../List";
import SectionHeader from "../SectionHeader";
import StatTile from "../StatTile";
import StatTileRow from "../StatTileRow";
import ChapterTitle from "./ChapterTitle";
import ImportEntryRow from "./ImportEntryRow";
import ImportProblemRow from "./ImportProblemRow";
import ShowAllRow from "./ShowAllRow";
import UnlistedRequirementsCallout from "./UnlistedRequirementsCallout";

const COLLAPSED_PROBLEM_COUNT = 5;

function createProblemItems(problems, isShowingAll) {
  const visibleProblems = isShowingAll ? problems : problems.slice(0, COLLAPSED_PROBLEM_COUNT);
  const items = visibleProblems.map((problem, index) => ({
    id: `problem/${problem.rowNumber}`,
    type: "problem",
    props: { problem, isFirst: index === 0, isLast: index === problems.length - 1 },
  }));
  return items.length < problems.length ? [...items, { id: "showAll", type: "showAll" }] : items;
}

function createLayoutItems(layoutRows, isExpanded) {
  if (layoutRows.length === 0) return [];
  const items = (isExpanded ? layoutRows : []).map((problem, index) => ({
    id: `layout/${problem.rowNumber}`,
    type: "problem",
    props: { problem, isLast: index === layoutRows.length - 1 },
  }));
  return [{ id: "layoutToggle", type: "layoutToggle", count: layoutRows.length }, ...items];
}

function createEntryItems(entriesByChapter) {
  const items = Array.from(entriesByChapter).flatMap(([chapter, entries]) => [
    { id: `chapter/${entries[0].rowNumber}`, type: "chapter", chapter, count: entries.length },
    ...entries.map((entry, index) => ({
      id: `entry/${entry.rowNumber}`,
      type: "entry",
      props: { entry, isLast: index === entries.length - 1 },
    })),
  ]);
  return items.length > 0 ? [{ id: "heading", type: "heading" }, ...items] : [];
}

/** A `summary`, the counts of an import `plan`, its source's `problems`, and its rows by chapter. */
export default function ImportPlanList({ plan, problems, summary }) {
  const [isShowingAll, setIsShowingAll] = useState(false);
  const [isLayoutExpanded, setIsLayoutExpanded] = useState(false);
  const rowsToCheck = useMemo(
    () =>
      [...problems.filter((problem) => !isLayoutRow(problem)), ...plan.warnings].sort(
        (first, second) => first.rowNumber - second.rowNumber,
      ),
    [plan, problems],
  );
  const problemCount = rowsToCheck.length;
  const entriesByChapter = useMemo(
    () => groupByKeys(plan.entries, ({ chapter }) => [chapter]),
    [plan],
  );
  const items = useMemo(
    () => [
      ...createProblemItems(rowsToCheck, isShowingAll),
      ...createLayoutItems(problems.filter(isLayoutRow), isLayoutExpanded),
      ...createEntryItems(entriesByChapter),
    ],
    [rowsToCheck, problems, entriesByChapter, isShowingAll, isLayoutExpanded],
  );

  function renderItem({ item, index }) {
    switch (item.type) {
      case "entry":
        return <ImportEntryRow {...item.props} />;
      case "problem":
        return <ImportProblemRow {...item.props} />;
      case "chapter":
        return (
          <View style={styles.block}>
            <CardRow isFirst>
              <ChapterTitle chapter={item.chapter}>
                <AppText variant="secondary">{item.count.toLocaleString("en")}</AppText>
              </ChapterTitle>
            </CardRow>
          </View>
        );
      case "layoutToggle":
        return (
          <View style={index > 0 && styles.block}>
            <CardRow
              isFirst
              isLast={!isLayoutExpanded}
              isExpanded={isLayoutExpanded}
              onPress={() => setIsLayoutExpanded(!isLayoutExpanded)}
              style={styles.toggle}
            >
              <AppText variant="secondary" style={styles.toggleLabel}>
                {`Skipped: ${formatCount(item.count, "row")} of titles, headings or notes`}
              </AppText>
              <Icon name={isLayoutExpanded ? "chevron-up" : "chevron-down"} />
            </CardRow>
          </View>
        );
      case "showAll":
        return <ShowAllRow count={problemCount} onPress={() => setIsShowingAll(true)} />;
      default:
        return <SectionHeader title="Preview" style={index > 0 && styles.block} />;
    }
  }

  // A list that matches most of the standard is probably a new edition, not a partial update.
  const { counts, unlistedRequirements } = plan;
  const unlistedCount = unlistedRequirements.length;
  const isNewEdition = unlistedCount > 0 && counts.update + counts.keep >= unlistedCount;

  const tiles = (
    <StatTileRow>
      <StatTile value={counts.create} label="New" />
      {counts.update > 0 ? (
        <StatTile value={counts.update} label="Updated" tone="info" />
      ) : (
        <StatTile
          value={entriesByChapter.size}
          label={entriesByChapter.size === 1 ? "Chapter" : "Chapters"}
        />
      )}
      <StatTile
        value={problemCount}
        label="To check"
        tone={problemCount > 0 ? "warning" : undefined}
      />
    </StatTileRow>
  );
  return (
    <List
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.header}>
          {summary}
          {tiles}
          {isNewEdition && <UnlistedRequirementsCallout requirements={unlistedRequirements} />}
        </View>
      }
    />
  );
}
