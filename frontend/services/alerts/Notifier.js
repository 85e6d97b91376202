import * as device from './deviceAlerts';

const handlers = new Set();

// A failure to vibrate or to show a notification must not stop the ride.
const carryOn = (error) => console.warn('Could not alert the user:', error.message);

/** Tells the user what happened: in the app when it is in front, else by a local notification. */
export const Notifier = {
  /** Asks for permission to show notifications, and resolves to whether they are allowed. */
  register: () => device.askToAlert().catch(carryOn),

  /** The same answer, without asking. */
  isAllowed: () => device.mayAlert().catch(carryOn),

  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },

  /** A `quiet` message is one that the screen already shows. An `id` allows `withdraw`. */
  async notify({ tone = 'info', ...message }) {
    if (!device.isInFront()) return device.showAlert(message).catch(carryOn);
    handlers.forEach((handler) => handler({ tone, ...message }));
    return device.buzz(tone).catch(carryOn);
  },

  withdraw: (id) => device.removeAlert(id).catch(carryOn),
};
