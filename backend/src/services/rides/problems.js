import { Refusal } from '../../refusal.js';
import { flagForReview } from './review.js';
import { roleOn } from './roles.js';

const MAX_PROBLEMS_EACH = 5;

/** The same words again are a repeated tap, and change nothing. */
export async function storeProblem(change, userId, text) {
  const { tx, ride, now } = change;
  const role = roleOn(ride, userId);
  const earlier = await tx.problem.findMany({ where: { rideId: ride.id, userId } });
  if (earlier.some((problem) => problem.text === text)) return;
  if (earlier.length >= MAX_PROBLEMS_EACH) {
    const message = `You can report ${MAX_PROBLEMS_EACH} problems with one ride. Contact the co-op.`;
    throw new Refusal(429, 'too_many', message);
  }
  await tx.problem.create({ data: { rideId: ride.id, userId, text, createdAt: new Date(now) } });
  await flagForReview(change, `${role}_problem`);
}
