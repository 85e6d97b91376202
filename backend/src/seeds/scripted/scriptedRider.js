import { sort } from 'd3-array';
import { EVENT } from '../../../../common/events.js';
import { RIDE } from '../../../../common/rides.js';
import { metresBetween } from '../../../../common/routeLine.js';
import { unlessRefused } from '../../apiClient.js';
import { LANDMARKS } from '../landmarks.js';
import { answerMessages } from './replies.js';

const PICKUP_BEYOND_METRES = 400;
const DROP_BEYOND_METRES = 1200;
const DROPS_TO_CHOOSE_FROM = 5;

const landmarksBeyond = (point, metres) =>
  sort(LANDMARKS, (landmark) => metresBetween(point, landmark)).filter(
    (landmark) => metresBetween(point, landmark) > metres,
  );

/** A short drive to the pickup and a trip of a few minutes, another for each `turn`. */
export function tripNear(car, turn) {
  const [pickup] = landmarksBeyond(car, PICKUP_BEYOND_METRES);
  const drop = landmarksBeyond(pickup, DROP_BEYOND_METRES)[turn % DROPS_TO_CHOOSE_FROM];
  return { pickup, drop };
}

/** A rider for a user who tries the demo as a driver. */
export async function startScriptedRider({ api, socket }) {
  const cards = await api.get('/payment-methods');
  if (cards.length === 0) await api.post('/payment-methods', { providerToken: 'fake_ok' });

  const reply = answerMessages({ api, socket }, 'rider');
  const toRate = new Set();
  socket.on(EVENT.ride, ({ id, status, myRating }) => {
    if (status === RIDE.completed && !myRating) toRate.add(id);
  });

  return {
    async request(trip) {
      const quote = await api.post('/quote', trip);
      await api.post('/rides', { quoteId: quote.id });
    },
    cancel: (rideId) => api.post(`/rides/${rideId}/cancel`, {}).catch(unlessRefused),
    async act() {
      await reply();
      for (const id of toRate) {
        toRate.delete(id);
        await api.post(`/rides/${id}/rating`, { stars: 5 }).catch(unlessRefused);
      }
    },
  };
}
