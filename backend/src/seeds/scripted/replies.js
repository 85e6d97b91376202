import { EVENT } from '../../../../common/events.js';
import { QUICK_MESSAGES } from '../../../../common/messages.js';
import { RIDE } from '../../../../common/rides.js';
import { unlessRefused } from '../../apiClient.js';

/** Returns the function that answers the messages heard since its last call, one reply a ride. */
export function answerMessages({ api, socket }, role) {
  const unanswered = new Set();
  socket.on(EVENT.message, ({ rideId, from }) => from !== role && unanswered.add(rideId));
  const [onMyWay, outside] = QUICK_MESSAGES[role];

  return async () => {
    for (const rideId of unanswered) {
      unanswered.delete(rideId);
      const ride = await api.get('/rides/active');
      const text = { [RIDE.accepted]: onMyWay, [RIDE.arrived]: outside }[ride?.status] ?? 'OK';
      await api.post(`/rides/${rideId}/messages`, { text }).catch(unlessRefused);
    }
  };
}
