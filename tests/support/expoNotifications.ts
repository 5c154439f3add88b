// A phone that has not been asked about notifications yet, and says no when it is.
const permission = (status) => async () => ({
  status,
  granted: false,
  canAskAgain: status !== "denied",
  expires: "never",
});

module.exports = {
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  ...jest.requireActual("expo-notifications/build/NotificationPermissions.types"),
  getPermissionsAsync: jest.fn(permission("undetermined")),
  requestPermissionsAsync: jest.fn(permission("denied")),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getNotificationChannelAsync: jest.fn(async () => null),
  scheduleNotificationAsync: jest.fn(async () => "scheduled"),
  cancelScheduledNotificationAsync: jest.fn(async () => {}),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => {}),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
};
