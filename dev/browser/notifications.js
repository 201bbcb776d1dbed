// setTimeout overflows past about 24 days.
const MAX_DELAY_MS = 2 ** 31 - 1;

const toPermission = (value) => (value === "default" ? "undetermined" : value);

/** The browser's Notification API. A reminder fires only while its tab stays open. */
export function createNotifications() {
  const timersById = new Map();
  const delivered = [];
  let tapListener = null;

  function cancelTimer(id) {
    clearTimeout(timersById.get(id));
    timersById.delete(id);
  }

  function deliver({ id, title, body, data }) {
    timersById.delete(id);
    const notification = new Notification(title, { body });
    notification.onclick = () => tapListener?.(data);
    delivered.push(notification);
  }

  return {
    // A browser that emulates an Android phone previews that platform's row in Settings.
    needsExactAlarmConsent: navigator.userAgent.includes("Android"),
    openSystemSettings: async () => window.alert("Allow notifications in the site's settings."),
    getPermission: async () => toPermission(Notification.permission),
    requestPermission: async () => toPermission(await Notification.requestPermission()),
    listScheduledIds: async () => [...timersById.keys()],
    async schedule(notification) {
      cancelTimer(notification.id);
      const delayMs = notification.triggerAtMs - Date.now();
      if (delayMs > MAX_DELAY_MS) return;
      timersById.set(notification.id, setTimeout(deliver, delayMs, notification));
    },
    cancel: async (id) => cancelTimer(id),
    dismissDelivered: async () => delivered.splice(0).forEach((item) => item.close()),
    subscribeToTaps(listener) {
      tapListener = listener;
      return () => (tapListener = null);
    },
  };
}
