import { coalesceCalls, ignoreFailure } from "../lib/async";
import { describeReminder } from "../lib/reminderText";
import {
  buildReminderPlan,
  REMINDER_INPUT_SELECTORS,
  selectOrganisationsById,
} from "./selectors/assignments";

function buildNotifications(state) {
  const plan = buildReminderPlan(...REMINDER_INPUT_SELECTORS.map((select) => select(state)));
  return plan.map(({ id, triggerAtMs, items }) => {
    const [{ id: itemId, kind, orgId }] = items;
    return {
      id,
      ...describeReminder(items, selectOrganisationsById(state).get(orgId).name),
      // The system fires it by the device's clock, which may be wrong.
      triggerAtMs: triggerAtMs - state.clockOffsetMs,
      data: {
        userId: state.userId,
        assignment: items.length === 1 ? { id: itemId, kind, orgId } : null,
      },
    };
  });
}

/**
 * Keeps the system's scheduled notifications equal to the signed-in user's reminder plan, and to
 * none while nobody is signed in. It also keeps `notificationPermission` in `authStore` current.
 */
export function createReminderReconciler({ services, authStore }) {
  const { notifications, appState } = services;
  // Starts empty, so each launch schedules everything again: Android drops the alarms of an app
  // that was force-stopped, but still lists them as scheduled.
  const scheduledJsonById = new Map();
  const requestReconciliation = coalesceCalls(() => ignoreFailure(reconcile()));
  let subscriptions = [];
  let unsubscribeFromSession = null;

  async function reconcile() {
    const { status, session, notificationPermission } = authStore.getState();
    if (status === "loading" || notificationPermission === null) return;
    const isActive = session !== null && notificationPermission === "granted";
    const expected = isActive ? buildNotifications(session.store.getState()) : [];
    const expectedIds = new Set(expected.map(({ id }) => id));
    const scheduledIds = new Set(await notifications.listScheduledIds());

    for (const id of scheduledIds) {
      if (expectedIds.has(id)) continue;
      await notifications.cancel(id);
      scheduledJsonById.delete(id);
    }
    for (const notification of expected) {
      const json = JSON.stringify(notification);
      const isCurrent = scheduledJsonById.get(notification.id) === json;
      if (isCurrent && scheduledIds.has(notification.id)) continue;
      // iOS refuses a time that has just passed; that must not stop the later ones.
      await ignoreFailure(
        notifications
          .schedule(notification)
          .then(() => scheduledJsonById.set(notification.id, json)),
      );
    }
    if (session === null) await notifications.dismissDelivered();
  }

  function watchSession(session) {
    unsubscribeFromSession?.();
    unsubscribeFromSession = session?.store.subscribe((state, previousState) => {
      const hasChanged = (select) => select(state) !== select(previousState);
      if (REMINDER_INPUT_SELECTORS.some(hasChanged)) requestReconciliation();
    });
  }

  function handleAuthChange({ session }, previousState) {
    if (session !== previousState.session) watchSession(session);
    requestReconciliation();
  }

  /** The permission, the time zone and the alarm access can all change in the system's settings. */
  async function rereadSystemState() {
    scheduledJsonById.clear();
    const permission = await ignoreFailure(notifications.getPermission());
    if (permission) authStore.setState({ notificationPermission: permission });
  }

  return {
    start() {
      subscriptions = [
        authStore.subscribe(handleAuthChange),
        appState.subscribe((isForeground) => isForeground && rereadSystemState()),
      ];
      rereadSystemState();
    },
    /** Leaves the notifications scheduled: they fire while the app is closed. */
    stop() {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      watchSession(null);
    },
    async requestPermission() {
      authStore.setState({ notificationPermission: await notifications.requestPermission() });
    },
  };
}
