const TASK_SCREEN = { title: "Task", collection: "tasks", name: "TaskDetail", idParam: "taskId" };

const SCREEN_BY_KIND = {
  tasks: TASK_SCREEN,
  reviews: TASK_SCREEN,
  meetings: {
    title: "Meeting",
    collection: "auditMeetings",
    name: "MeetingDetail",
    idParam: "meetingId",
  },
  trainingSessions: {
    title: "Training",
    collection: "trainingSessions",
    name: "TrainingDetail",
    idParam: "sessionId",
  },
};

/** Returns the `route` that shows an assignment, its `title`, and the record that it needs. */
export function getAssignmentTarget({ id, kind }, params) {
  const { title, collection, name, idParam } = SCREEN_BY_KIND[kind];
  return { title, collection, id, route: { name, params: { ...params, [idParam]: id } } };
}

/** Returns the routes below a screen that was opened from the Assignments list of `kind`. */
export function getListRoutes(kind) {
  return [{ name: "Organisations" }, { name: "Assignments", params: { kind } }];
}
