/* global jest */
import { phone } from '../test/phone';

export const AndroidImportance = { MAX: 7 };
export const setNotificationChannelAsync = jest.fn(async () => null);
export const getPermissionsAsync = async () => ({ granted: phone.notificationsAllowed });
export const requestPermissionsAsync = jest.fn(getPermissionsAsync);

export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };

export async function cancelScheduledNotificationAsync(identifier) {
  phone.scheduled = phone.scheduled.filter((later) => later.identifier !== identifier);
}

export async function scheduleNotificationAsync({ identifier, content, trigger: { seconds } }) {
  if (!seconds) return void phone.notifications.push({ identifier, ...content });
  await cancelScheduledNotificationAsync(identifier);
  phone.scheduled.push({ identifier, ...content, seconds });
}

export async function dismissNotificationAsync(identifier) {
  phone.notifications = phone.notifications.filter((shown) => shown.identifier !== identifier);
}
