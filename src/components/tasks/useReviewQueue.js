import { useEffect, useEffectEvent, useState } from "react";
import { findNextReview } from "../../domain/assignments";
import { EMPTY_ARRAY } from "../../lib/arrays";
import { useSessionState } from "../../store/hooks";
import { selectAllReviews } from "../../store/selectors/assignments";
import { selectOrganisation } from "../../store/selectors/organisations";
import { selectTasksToReview } from "../../store/selectors/tasks";
import { getListRoutes } from "../assignments/assignmentTargets";
import { useOpenAssignment } from "../assignments/useOpenAssignment";
import { useDoubleTapGuard } from "./useDoubleTapGuard";

const SELECTOR_BY_SCOPE = { organisation: selectTasksToReview, all: selectAllReviews };

/**
 * Navigates from a reviewed `task` to the next. The route's `reviewScope` is "organisation", "all", or
 * undefined outside a list of reviews. Call `markReviewed` once the decision is saved.
 */
export function useReviewQueue(task, { reviewScope, isFollowingReview = false }) {
  const openAssignment = useOpenAssignment();
  const reviews = useSessionState(
    (state) => SELECTOR_BY_SCOPE[reviewScope]?.(state) ?? EMPTY_ARRAY,
  );
  const organisationName = useSessionState((state) => selectOrganisation(state)?.name);
  const [isReviewed, setIsReviewed] = useState(false);
  // The next task's Accept appears at the same position as the previous task's.
  const isAcceptDelayed = useDoubleTapGuard(isFollowingReview);

  const openNextReview = useEffectEvent(() => {
    const next = task && findNextReview(reviews, task);
    if (!next) return;
    openAssignment(
      { ...next, kind: "reviews" },
      {
        params: { reviewScope, isFollowingReview: true },
        parentRoutes: getListRoutes("reviews"),
        shouldReplace: true,
      },
    );
  });
  useEffect(() => {
    if (isReviewed) openNextReview();
  }, [isReviewed]);

  const titlePrefix = reviewScope === "all" ? organisationName : "Review";
  return {
    title:
      reviews.length > 0 ? `${titlePrefix} · ${reviews.length.toLocaleString("en")} left` : null,
    isFinished: reviewScope !== undefined && isReviewed && reviews.length === 0,
    isAcceptDelayed,
    markReviewed: () => setIsReviewed(true),
  };
}
