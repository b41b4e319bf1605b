// Stands in for expo-notifications. Like its native side, it keeps the last tap until it is cleared.
const listeners = new Set();
let lastTap = null;

module.exports = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: () => lastTap,
  clearLastNotificationResponse: () => void (lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  tap(data) {
    const response = (lastTap = { notification: { request: { content: { data } } } });
    for (const listener of listeners) listener(response);
  },
};
