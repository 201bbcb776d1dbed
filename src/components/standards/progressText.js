import { REQUIREMENT_STATUS_LABELS } from "../../lib/labels";

// `progress` is the result of computeProgress.

/** Returns `[{status, count}]`, in the order of a bar's segments. */
export function getStatusCounts(progress) {
  return [
    { status: "compliant", count: progress.compliantCount },
    { status: "in_progress", count: progress.inProgressCount },
    { status: "non_compliant", count: progress.nonCompliantCount },
    { status: "not_started", count: progress.notStartedCount },
  ];
}

/** "422 of 639 compliant". */
export function formatCompliance({ compliantCount, applicableCount }) {
  if (applicableCount === 0) return "Nothing to measure yet";
  return `${compliantCount.toLocaleString("en")} of ${applicableCount.toLocaleString("en")} compliant`;
}

/** "422 of 639 compliant · 109 in progress · 19 non-compliant", without the counts that are 0. */
export function formatBreakdown(progress) {
  const parts = getStatusCounts(progress)
    .filter(({ status, count }) => count > 0 && ["in_progress", "non_compliant"].includes(status))
    .map(
      ({ status, count }) =>
        `${count.toLocaleString("en")} ${REQUIREMENT_STATUS_LABELS[status].toLowerCase()}`,
    );
  return [formatCompliance(progress), ...parts].join(" · ");
}
