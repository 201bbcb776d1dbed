// setTimeout overflows past about 24 days.
const MAX_DELAY_MS = 2 ** 31 - 1;

const parsePermission = (value) => (value === "default" ? "undetermined" : value);

/** The browser's Notification API. A reminder fires only while its tab stays open. */
export function createNotifications() {
  const timersById = new Map();
  const deliveredNotifications = [];
  let tapListener = null;

  function cancelTimer(id) {
    clearTimeout(timersById.get(id));
    timersById.delete(id);
  }

  function deliverNotification({ id, title, body, data }) {
    timersById.delete(id);
    const notification = new Notification(title, { body });
    notification.onclick = () => tapListener?.(data);
    deliveredNotifications.push(notification);
  }

  return {
    // A browser that emulates an Android phone previews that platform's row in Settings.
    get needsExactAlarmConsent() {
      return navigator.userAgent.includes("Android");
    },
    openSystemSettings: async () => window.alert("Allow notifications in the site's settings."),
    getPermission: async () => parsePermission(Notification.permission),
    requestPermission: async () => parsePermission(await Notification.requestPermission()),
    listScheduledIds: async () => [...timersById.keys()],
    async schedule(notification) {
      cancelTimer(notification.id);
      const delayMs = notification.triggerAtMs - Date.now();
      if (delayMs > MAX_DELAY_MS) return;
      timersById.set(notification.id, setTimeout(deliverNotification, delayMs, notification));
    },
    cancel: async (id) => cancelTimer(id),
    dismissDelivered: async () => deliveredNotifications.splice(0).forEach((item) => item.close()),
    subscribeToTaps(listener) {
      tapListener = listener;
      return () => (tapListener = null);
    },
  };
}
