import { pick } from '../pick.js';
import { isReportedProblem } from './review.js';

function viewProblem(ride, problem, isAdmin) {
  const from = problem.userId === ride.riderId ? 'rider' : 'driver';
  // This is the only place where an admin sees how to reach a rider.
  const contact = isAdmin && from === 'rider' && { contact: ride.rider.email ?? ride.rider.phone };
  return { from, ...pick(problem, ['text', 'createdAt']), ...contact };
}

/** What a viewer may know of a ride's review. Nobody is told that the other reported a problem. */
export function viewReview(ride, viewer, isAdmin) {
  const problems = ride.problems.filter(({ userId }) => isAdmin || userId === viewer.id);
  const wasChargeDoubted = !ride.reviewReasons.every(isReportedProblem);
  const isDecided = !ride.needsReview || (ride.reviewOutcome && ride.amountUndecided === 0);
  const isOpen = (wasChargeDoubted && !isDecided) || problems.some((one) => one.isOpen);
  const review = isOpen
    ? { status: 'open', outcome: null, reply: null }
    : { status: 'closed', outcome: ride.reviewOutcome, reply: problems.at(-1)?.reply ?? null };
  return {
    review: wasChargeDoubted || problems.length > 0 ? review : null,
    problems: problems.map((problem) => viewProblem(ride, problem, isAdmin)),
  };
}
