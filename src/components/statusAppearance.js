export const TASK_STATUS_APPEARANCE = {
  open: { tone: "neutral", icon: "circle-outline" },
  in_progress: { tone: "info", icon: "progress-clock" },
  submitted: { tone: "warning", icon: "eye" },
  accepted: { tone: "success", icon: "check-circle" },
  rejected: { tone: "danger", icon: "close-circle" },
};

export const REQUIREMENT_STATUS_APPEARANCE = {
  not_started: { tone: "neutral", icon: "circle-outline" },
  in_progress: { tone: "info", icon: "progress-clock" },
  compliant: { tone: "success", icon: "check-circle" },
  non_compliant: { tone: "danger", icon: "alert-circle" },
  not_applicable: { tone: "neutral", icon: "minus-circle-outline" },
};
