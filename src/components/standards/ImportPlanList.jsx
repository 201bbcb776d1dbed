import { useMemo, useState } from "react";
import { View } from "react-native";
import { groupByKeys } from "../../domain/records";
import { styles } from "../../styles/components/standards/ImportPlanList.styles";
import AppText from "../AppText";
import Button from "../Button";
import CardRow from "../CardRow";
import List from "../List";
import SectionHeader from "../SectionHeader";
import StatTile from "../StatTile";
import StatTileRow from "../StatTileRow";
import ChapterTitle from "./ChapterTitle";
import ImportEntryRow from "./ImportEntryRow";
import ImportProblemRow from "./ImportProblemRow";

const COLLAPSED_PROBLEM_COUNT = 5;

function getProblemItems(problems, isShowingAll) {
  const visibleProblems = isShowingAll ? problems : problems.slice(0, COLLAPSED_PROBLEM_COUNT);
  const items = visibleProblems.map((problem, index) => ({
    id: `problem/${problem.rowNumber}`,
    type: "problem",
    props: { problem, isFirst: index === 0, isLast: index === problems.length - 1 },
  }));
  return items.length < problems.length ? [...items, { id: "showAll", type: "showAll" }] : items;
}

function getEntryItems(entriesByChapter) {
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

/** The counts of an import `plan`, the `problems` of its source, and its rows by chapter. */
export default function ImportPlanList({ plan, problems }) {
  const [isShowingAll, setIsShowingAll] = useState(false);
  const problemCount = problems.length + plan.warnings.length;
  const entriesByChapter = useMemo(
    () => groupByKeys(plan.entries, ({ chapter }) => [chapter]),
    [plan],
  );
  const items = useMemo(() => {
    const allProblems = [...problems, ...plan.warnings].sort(
      (first, second) => first.rowNumber - second.rowNumber,
    );
    return getProblemItems(allProblems, isShowingAll).concat(getEntryItems(entriesByChapter));
  }, [plan, problems, entriesByChapter, isShowingAll]);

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
      case "showAll":
        return (
          <CardRow isLast style={styles.showAll}>
            <Button
              variant="link"
              label={`Show all ${problemCount.toLocaleString("en")}`}
              onPress={() => setIsShowingAll(true)}
            />
          </CardRow>
        );
      default:
        return <SectionHeader title="Preview" style={index > 0 && styles.block} />;
    }
  }

  const tiles = (
    <StatTileRow style={styles.tiles}>
      <StatTile value={plan.counts.create} label="New" />
      {plan.counts.update > 0 ? (
        <StatTile value={plan.counts.update} label="Updated" tone="info" />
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
      getItemType={(item) => item.type}
      ListHeaderComponent={tiles}
    />
  );
}
