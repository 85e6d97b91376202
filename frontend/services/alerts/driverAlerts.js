import { formatMoney } from '../../../common/money.js';
import { formatDistance, formatEta } from '../../utils/format';
import { Notifier } from './Notifier';

export const OFFLINE_REASONS = {
  missed_offers: 'Three offers in a row went unanswered. Go online again when you are ready.',
  suspended: 'Your co-op has suspended your membership.',
};

export const LOCATION_TROUBLES = {
  unknown: { title: 'Location is not allowed yet', body: 'Riders cannot see where you are.' },
  denied: {
    title: 'Location is blocked',
    body: 'Driving needs your location. Allow it for this app in the settings.',
  },
  switchedOff: {
    title: 'Location is switched off',
    body: 'Switch on location in your phone’s settings to drive.',
  },
  approximate: {
    title: 'Location is only approximate',
    body: 'Fares are metered from it. Switch on precise location in the settings.',
  },
  noSignal: {
    title: 'No GPS signal',
    body: 'Your position is not updating. It resumes by itself under open sky.',
  },
};

export const COMPLETE_REMINDER = {
  title: 'Did you forget Complete?',
  body: 'The fare ends where you stopped at the drop-off. Tap Complete when it is safe.',
};

/** Without `pickupMin`, no road to the pickup was found, and `pickupKm` is a straight line. */
export const wayToPickup = ({ pickupMin }) =>
  pickupMin == null ? 'in a straight line' : `about ${formatEta(pickupMin)} by road`;

let announcedOfferId = null;

/** An offer comes by socket, in ping replies and after each reconnect, but rings only once. */
export function announceOffer(offer) {
  const { id, fare, currency, pickupKm, pickup } = offer;
  if (id === announcedOfferId) return undefined;
  announcedOfferId = id;
  return Notifier.notify({
    id,
    title: `Ride offer: ${formatMoney(fare, currency)}`,
    body: `Pickup at ${pickup.label}, ${formatDistance(pickupKm * 1000)} away, ${wayToPickup(offer)}.`,
    urgent: true,
    quiet: true,
  });
}

function endingOf({ cancelledBy, endReason, amountDue, currency }, wasDriven) {
  if (wasDriven && (cancelledBy === 'rider' || endReason === 'rider')) {
    return {
      title: cancelledBy ? 'The rider cancelled' : 'The rider ended the trip',
      body: 'What you drove goes to your co-op, which can charge it.',
    };
  }
  if (cancelledBy !== 'rider') {
    return { title: 'The ride has been ended', body: 'There is no need to drive on.' };
  }
  const body = amountDue
    ? `You earn the cancellation fee of ${formatMoney(amountDue, currency)}.`
    : 'You are free for the next offer.';
  return { title: 'The rider cancelled', body };
}

export const announceRideEnded = (ride = {}, { wasDriven } = {}) =>
  Notifier.notify({
    ...endingOf(ride, wasDriven),
    tone: 'warning',
    sound: 'warning',
    quiet: true,
    urgent: true,
  });

export const announceDestination = ({ label }) =>
  Notifier.notify({
    title: 'The rider changed the destination',
    body: `Drive to ${label}.`,
    urgent: true,
    sound: 'message',
    quiet: true,
  });

export const remindToComplete = () =>
  Notifier.notify({ ...COMPLETE_REMINDER, tone: 'warning', sound: 'warning', quiet: true });

export const announceSetOffline = (reason) =>
  Notifier.notify({
    title: 'You are now offline',
    body: OFFLINE_REASONS[reason] ?? 'You get no offers until you go online again.',
    tone: 'warning',
    sound: 'warning',
  });

export const announceTakenOver = () =>
  Notifier.notify({
    title: 'Another device has taken over',
    body: 'This one has stopped sharing your location.',
    tone: 'warning',
    quiet: true,
  });

/** The location warnings share an id, so that each replaces the one before. */
const LOCATION_WARNING = { id: 'location', tone: 'warning', quiet: true, urgent: true };

export const announceTrouble = (trouble) =>
  Notifier.notify({ ...LOCATION_WARNING, ...LOCATION_TROUBLES[trouble] });

export const warnOfSilenceIn = (milliseconds) =>
  Notifier.notifyLater(
    {
      ...LOCATION_WARNING,
      title: 'Your position has stopped updating',
      body: 'You get no offers, and your rider cannot see you. Open the app, and keep the phone charging.',
    },
    milliseconds,
  );

export const withdrawLocationWarning = () => Notifier.withdraw(LOCATION_WARNING.id);
