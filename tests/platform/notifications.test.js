import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createNotifications } from "../../src/platform/notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: "granted", granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = {
  id: "reminder",
  title: "Task due tomorrow",
  body: "Calibrate the pipettes · City Lab",
  data: { userId: "user", assignment: null },
  triggerAtMs: 1_800_000_000_000,
};
const listener = jest.fn();
let notifications;

beforeEach(() => {
  jest.clearAllMocks();
  notifications = createNotifications();
});

async function createResponse() {
  await notifications.schedule(REMINDER);
  return { notification: { request: Notifications.scheduleNotificationAsync.mock.lastCall[0] } };
}

test("a reminder is shown while the app is in the foreground", async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([
  ["allowed", { status: "granted", granted: true, canAskAgain: true }, "granted"],
  ["iOS, not asked", { status: "undetermined", granted: false, canAskAgain: true }, "undetermined"],
  ["Android, not asked", { status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  ["refused", { status: "denied", granted: false, canAskAgain: false }, "denied"],
  ["Android, switched off", { status: "denied", granted: true, canAskAgain: true }, "denied"],
])("the permission when %s", async (_name, response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await notifications.getPermission()).toBe(expected);
});

test("the permission request creates a channel only on Android", async () => {
  await notifications.requestPermission();
  const expectedCount = Platform.select({ android: 1, ios: 0 });
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCount);
});

test("a reminder is scheduled under its id, by date, on the channel", async () => {
  await notifications.schedule(REMINDER);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: REMINDER.id,
    content: { title: REMINDER.title, body: REMINDER.body },
    trigger: { type: "date", date: REMINDER.triggerAtMs, channelId: "reminders" },
  });
});

test("the scheduled ids are the requests' identifiers", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: "reminder" }]);
  expect(await notifications.listScheduledIds()).toEqual(["reminder"]);
});

test("a tap delivers the reminder's data", async () => {
  notifications.subscribeToTaps(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](await createResponse());
  expect(listener.mock.calls).toEqual([[REMINDER.data]]);
});

test("the tap that launched the app is delivered and then cleared", async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(await createResponse());
  notifications.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[REMINDER.data]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("unsubscribing removes the native listener", () => {
  notifications.subscribeToTaps(listener)();
  const [{ value }] = Notifications.addNotificationResponseReceivedListener.mock.results;
  expect(value.remove).toHaveBeenCalled();
});
