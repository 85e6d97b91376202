import { MINUTE } from '../../../../common/rules.js';
import { TRIPS_REMEMBERED, learnTravelTimes } from './travelTimes.js';

/** Each co-op's travel-time estimator, learned again from its completed trips every minute. */
export function createEstimators({ db, clock }) {
  const learned = new Map();

  async function learn({ id, timezone }, now) {
    const rides = await db.ride.findMany({
      where: {
        coopId: id,
        endedAt: { not: null },
        status: 'completed',
        endReason: null,
        destinationChanged: false,
      },
      orderBy: { endedAt: 'desc' },
      take: TRIPS_REMEMBERED,
      select: { startedAt: true, quotedKm: true, routeSeconds: true, actualMin: true },
    });
    const trips = rides.map((ride) => ({
      startedAt: +ride.startedAt,
      km: ride.quotedKm,
      seconds: ride.routeSeconds,
      actualMin: ride.actualMin,
    }));
    return learnTravelTimes(trips, { timezone, now });
  }

  return {
    of(coop) {
      const now = clock.now();
      if (!(learned.get(coop.id)?.until > now)) {
        const estimate = learn(coop, now);
        estimate.catch(() => learned.delete(coop.id));
        learned.set(coop.id, { estimate, until: now + MINUTE });
      }
      return learned.get(coop.id).estimate;
    },
  };
}
