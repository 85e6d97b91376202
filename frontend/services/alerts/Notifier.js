import { SECOND } from '../../../common/rules.js';
import * as device from './deviceAlerts';
import { playSound, stopSound } from './sounds';

const RING_EVERY_MS = 2 * SECOND;

const handlers = new Set();

// A failure to sound, vibrate or show a notification must not stop the ride.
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

  /**
   * A `quiet` message gets no toast, because the screen already shows it. `sound` is 'good',
   * 'warning' or 'message'. An `urgent` one gets through an iPhone's Focus. An `id` allows `withdraw`.
   */
  async notify({ tone = 'info', sound, ...message }) {
    if (!device.isInFront()) return device.showAlert(message).catch(carryOn);
    handlers.forEach((handler) => handler({ tone, ...message }));
    if (sound) playSound(sound).catch(carryOn);
    return device.buzz(tone).catch(carryOn);
  },

  /** Rings and vibrates, whenever the app is in front, until the returned function is called. */
  ring() {
    function ringOnce() {
      if (!device.isInFront()) return;
      playSound('offer').catch(carryOn);
      device.vibrate();
    }
    ringOnce();
    const timer = setInterval(ringOnce, RING_EVERY_MS);
    return () => {
      clearInterval(timer);
      stopSound('offer');
    };
  },

  /** Leaves a notification for a phone that may be in a pocket by then. A browser has none. */
  notifyLater: (message, milliseconds) =>
    device.showAlertLater(message, milliseconds).catch(carryOn),

  withdraw: (id) => device.removeAlert(id).catch(carryOn),
};
