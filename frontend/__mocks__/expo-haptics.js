/* global jest */
export const NotificationFeedbackType = { Success: 'success', Warning: 'warning' };
export const notificationAsync = jest.fn(async () => {});
