import { createSelector } from "reselect";

import { groupByKeys } from "../../domain/records";
import { selectChaptersById, selectRequirementsById, selectStandardsById } from "./records";

const sortByOrder = (recordsById) =>
  Array.from(recordsById.values()).sort((first, second) => first.order - second.order);

/** Oldest first. */
export const selectStandards = createSelector([selectStandardsById], (standardsById) =>
  Array.from(standardsById.values()).sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  ),
);

/** A Map of arrays in display order. A standard without chapters has no entry. */
export const selectChaptersByStandardId = createSelector([selectChaptersById], (chaptersById) =>
  groupByKeys(sortByOrder(chaptersById), ({ standardId }) => [standardId]),
);

/** A Map of arrays in display order. A chapter without requirements has no entry. */
export const selectRequirementsByChapterId = createSelector(
  [selectRequirementsById],
  (requirementsById) => groupByKeys(sortByOrder(requirementsById), ({ chapterId }) => [chapterId]),
);
