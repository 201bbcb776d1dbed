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

export const AUDIT_STATUS_APPEARANCE = {
  planned: { tone: "neutral", icon: "calendar-outline" },
  in_progress: { tone: "info", icon: "progress-clock" },
  closed: { tone: "success", icon: "lock" },
};

export const SEVERITY_APPEARANCE = {
  observation: { tone: "neutral", icon: "eye-outline" },
  minor: { tone: "warning", icon: "alert-circle-outline" },
  major: { tone: "danger", icon: "alert" },
};

export const CHECKLIST_RESULT_APPEARANCE = {
  conforming: { tone: "success", icon: "check-bold" },
  gap: { tone: "danger", icon: "close-thick" },
};
