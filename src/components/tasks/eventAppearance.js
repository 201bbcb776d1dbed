const APPEARANCE_BY_TO_STATUS = {
  in_progress: { action: "started", icon: "play", tone: "info" },
  submitted: { action: "submitted", icon: "arrow-up", tone: "warning" },
  accepted: { action: "accepted", icon: "check", tone: "success" },
  rejected: { action: "rejected", icon: "close", tone: "danger" },
};

const APPEARANCE_BY_EVENT_TYPE = {
  created: { action: "created the task", icon: "plus", tone: "neutral" },
  comment: { action: "commented", icon: "comment-outline", tone: "neutral" },
  evidence_added: { action: "added", icon: "paperclip", tone: "neutral" },
  evidence_removed: { action: "removed", icon: "trash-can-outline", tone: "neutral" },
  fields_changed: { action: "edited the task", icon: "pencil-outline", tone: "neutral" },
  conflict: { action: "overwrote another edit", icon: "swap-horizontal", tone: "accent" },
};

const OCCURRENCE_APPEARANCE = {
  action: "created this task by accepting the last one",
  icon: "repeat",
  tone: "neutral",
};

const ROOT_CAUSE_APPEARANCE = { action: "gave the root cause", icon: "magnify", tone: "neutral" };

/** Returns a history event's `icon`, its `tone`, and the `action` that follows its author's name. */
export function getEventAppearance({ eventType, toStatus, changes }, isOccurrence) {
  if (eventType === "created" && isOccurrence) return OCCURRENCE_APPEARANCE;
  if (eventType === "fields_changed" && changes.length === 1 && changes[0].field === "rootCause") {
    return ROOT_CAUSE_APPEARANCE;
  }
  return eventType === "transition"
    ? APPEARANCE_BY_TO_STATUS[toStatus]
    : APPEARANCE_BY_EVENT_TYPE[eventType];
}
