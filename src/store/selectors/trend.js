import { createSelector } from "reselect";

import { computeTrend } from "../../domain/trend";
import { selectDashboard } from "./progress";
import { selectRecords, selectToday } from "./records";

/** The result of computeTrend for the open organisation. */
export const selectTrend = createSelector(
  [
    (state) => selectRecords(state).progressSnapshots,
    (state) => selectDashboard(state)?.overallPercent ?? null,
    selectToday,
  ],
  (snapshotsById, livePercent, today) =>
    computeTrend([...snapshotsById.values()], livePercent, today),
);
