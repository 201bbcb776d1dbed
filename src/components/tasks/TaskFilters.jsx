import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { useSessionState } from "../../store/hooks";
import { selectStandardsById } from "../../store/selectors/records";
import { selectDisplayName } from "../../store/selectors/tasks";
import { styles } from "../../styles/components/tasks/TaskFilters.styles";
import { colors, mixins } from "../../styles/theme";
import AppText from "../AppText";
import FilterChips from "../FilterChips";
import Icon from "../Icon";
import ListToolbar from "../ListToolbar";
import RemovableChip from "../RemovableChip";
import TaskFilterDialog from "./TaskFilterDialog";
import { FILTER_LABELS, TASK_VIEWS } from "./taskViews";

/** The controls of `search`, from useTaskSearch, and the button that starts `selection`. */
export default function TaskFilters({ search, selection }) {
  const { view, filter, query, setQuery, criteria, tasksByFilter } = search;
  const { assigneeId, standardId } = criteria;
  const navigation = useNavigation();
  const assigneeName = useSessionState((state) => selectDisplayName(state, assigneeId));
  const standard = useSessionState((state) => selectStandardsById(state).get(standardId));
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const options = TASK_VIEWS[view].filters
    .map((value) => ({ value, label: FILTER_LABELS[value], count: tasksByFilter[value].length }))
    .filter(({ value, count }) => value !== "unassigned" || count > 0 || value === filter);

  const hasStatusChips = options.length > 1;

  return (
    <ListToolbar value={query} onChange={setQuery} placeholder="Find a task" selection={selection}>
      <View style={styles.statusRow}>
        <Pressable
          role="button"
          aria-label="Filters"
          onPress={() => setIsDialogOpen(true)}
          style={({ pressed }) => [styles.filterButton, pressed && mixins.pressed]}
        >
          <Icon name="filter-variant" color={colors.text} />
          {!hasStatusChips && <AppText variant="label">Filters</AppText>}
        </Pressable>
        <View style={styles.statusChips}>
          {hasStatusChips && (
            <FilterChips
              // Each view has other chips, so their measured offsets must not carry over.
              key={view}
              label="Status"
              options={options}
              value={filter}
              onChange={(nextFilter) => navigation.setParams({ filter: nextFilter })}
            />
          )}
        </View>
      </View>
      {assigneeId || standard ? (
        <View style={styles.activeFilters}>
          {assigneeId ? (
            <RemovableChip
              icon="account-outline"
              label={assigneeName}
              onRemove={() => navigation.setParams({ assigneeId: undefined })}
            />
          ) : null}
          {standard && (
            <RemovableChip
              icon="book-open-variant-outline"
              label={standard.code}
              onRemove={() => navigation.setParams({ standardId: undefined })}
            />
          )}
        </View>
      ) : null}
      {isDialogOpen && (
        <TaskFilterDialog
          criteria={criteria}
          hasAssigneeFilter={view !== "mine"}
          onApply={(values) => navigation.setParams(values)}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </ListToolbar>
  );
}
