import { EVENT } from '../../../../common/events.js';
import { RIDE } from '../../../../common/rides.js';
import { unlessRefused } from '../../apiClient.js';
import { answerMessages } from './replies.js';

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
