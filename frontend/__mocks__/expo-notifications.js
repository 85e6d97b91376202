/* global jest */
import { phone } from '../test/phone';

export const AndroidImportance = { MAX: 7 };
export const setNotificationChannelAsync = jest.fn(async () => null);
export const getPermissionsAsync = async () => ({ granted: phone.notificationsAllowed });
export const requestPermissionsAsync = jest.fn(getPermissionsAsync);

export async function scheduleNotificationAsync({ identifier, content }) {
  phone.notifications.push({ identifier, ...content });
}

export async function dismissNotificationAsync(identifier) {
  phone.notifications = phone.notifications.filter((shown) => shown.identifier !== identifier);
}
