import { RIDE } from '../../../../common/rides.js';
import { DAY, RATING_WINDOW_MS } from '../../../../common/rules.js';
import { Refusal, notFound } from '../../refusal.js';
import { withUserLocked } from '../accounts/locks.js';
import { pick } from '../pick.js';

export const SHOWN_FIELDS = [
  'id',
  'rideId',
  'fromUserId',
  'toUserId',
  'stars',
  'comment',
  'createdAt',
];

function assertRatable(ride, now) {
  if (ride.status !== RIDE.completed) {
    throw new Refusal(409, 'wrong_state', 'Only a completed ride can be rated.');
  }
  if (now - ride.completedAt > RATING_WINDOW_MS) {
    const message = `A ride can be rated for ${RATING_WINDOW_MS / DAY} days, and those have passed.`;
    throw new Refusal(409, 'rating_closed', message);
  }
}

/** The other person is not told, since the moment would give away who rated them how. */
export async function rateRide(ctx, fromUserId, rideId, { stars, comment }) {
  const ride = await ctx.db.ride.findUnique({ where: { id: rideId } });
  if (![ride?.riderId, ride?.driverId].includes(fromUserId)) throw notFound('ride');
  const createdAt = ctx.clock.date();
  assertRatable(ride, createdAt);
  const toUserId = fromUserId === ride.riderId ? ride.driverId : ride.riderId;

  return withUserLocked(ctx, toUserId, async (tx) => {
    const { deletedAt } = await tx.user.findUniqueOrThrow({ where: { id: toUserId } });
    // Words about someone whose data is deleted could name them again.
    const words = comment && !deletedAt ? comment : null;
    const [rating] = await tx.rating.createManyAndReturn({
      data: { rideId, coopId: ride.coopId, fromUserId, toUserId, stars, comment: words, createdAt },
      skipDuplicates: true,
    });
    if (!rating) throw new Refusal(409, 'already_rated', 'You have already rated this ride.');
    const { _avg, _count } = await tx.rating.aggregate({
      where: { toUserId },
      _avg: { stars: true },
      _count: true,
    });
    await tx.user.update({
      where: { id: toUserId },
      data: { ratingAvg: _avg.stars, ratingCount: _count },
    });
    return pick(rating, SHOWN_FIELDS);
  });
}
