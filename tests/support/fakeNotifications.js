/** The `notifications` service, with the system's side of it as `controls`. */
export function createFakeNotifications() {
  const scheduledById = new Map();
  let permission = "granted";
  let promptAnswer = "granted";
  let tapListener = null;
  let launchData = null;

  const service = {
    needsExactAlarmConsent: false,
    openSystemSettings: jest.fn(async () => {}),
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => (permission = promptAnswer)),
    listScheduledIds: async () => [...scheduledById.keys()],
    schedule: jest.fn(async (notification) => {
      scheduledById.set(notification.id, notification);
    }),
    async cancel(id) {
      scheduledById.delete(id);
    },
    dismissDelivered: jest.fn(async () => {}),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchData) listener(launchData);
      launchData = null;
      return () => (tapListener = null);
    },
  };

  const controls = {
    /** `answer` is what the user chooses in the system's prompt. */
    setPermission(value, answer = "granted") {
      permission = value;
      promptAnswer = answer;
    },
    /** Soonest first. */
    listScheduled: () =>
      [...scheduledById.values()].sort((first, second) => first.triggerAtMs - second.triggerAtMs),
    /** While the app is closed, the tap is delivered at its next launch. */
    tap({ data }) {
      if (tapListener) tapListener(data);
      else launchData = data;
    },
  };

  return { service, controls };
}
