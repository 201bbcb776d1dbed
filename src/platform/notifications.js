import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

const CHANNEL_ID = "reminders";
// From Android 14, exact alarms need the user's consent; without it one can be up to an hour late.
const EXACT_ALARM_CONSENT_API_LEVEL = 34;

/** Android 13 reports status=denied before the first request, so `canAskAgain` decides. */
function parsePermission({ status, granted, canAskAgain }) {
  if (status === "granted") return "granted";
  // granted=true with another status means that notifications are off in the system's settings.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

async function createChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Reminders",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Local notifications only: the push functions of the module throw in Expo Go on Android. */
export function createNotifications() {
  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    needsExactAlarmConsent:
      Platform.OS === "android" && Platform.Version >= EXACT_ALARM_CONSENT_API_LEVEL,
    openSystemSettings: () => Linking.openSettings(),

    /** Resolves with "granted", "denied" or "undetermined". */
    getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await createChannel();
      const request = { ios: { allowAlert: true, allowSound: true } };
      return parsePermission(await Notifications.requestPermissionsAsync(request));
    },

    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    /** Replaces a scheduled notification with the same `id`. */
    async schedule({ id, title, body, data, triggerAtMs }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        // As a string, the data is the same on both systems for any values.
        content: { title, body, sound: true, data: { json: JSON.stringify(data) } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: triggerAtMs,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),

    /** Calls `listener(data)` for each tap, starting with the one that launched the app. */
    subscribeToTaps(listener) {
      function handleResponse(response) {
        // Otherwise the next subscriber would receive the same tap.
        Notifications.clearLastNotificationResponse();
        const json = response.notification.request.content.data?.json;
        if (json) listener(JSON.parse(json));
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
