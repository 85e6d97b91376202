import { z } from 'zod';
import { typedNumber } from '../../../common/books.js';
import {
  MAX_COMMENT_LENGTH,
  MAX_SEARCH_LENGTH,
  handlingNote,
  plate,
  reason,
  text,
} from '../../../common/fields.js';
import * as admin from '../controllers/adminController.js';
import { payableRates } from '../services/fares/tables.js';
import { deletionRequest } from './answers/accounts.js';
import { farePreview, fareTable } from './answers/fares.js';
import { member } from './answers/members.js';
import { flaggedRating } from './answers/ratings.js';
import { wholeRide } from './answers/rides.js';
import { date, idParam, noFields, page, strictBesides } from './schemas.js';

const DECISIONS = ['approved', 'rejected', 'suspended'];

const decision = z
  .object({
    status: z.enum(DECISIONS, 'Choose approved, rejected or suspended.'),
    reason: text({ what: 'the reason', min: 0, max: MAX_COMMENT_LENGTH }).nullish(),
    version: z.int().nullish().describe('The member’s, as you saw it; refused if it has changed'),
    licenceChecked: z.boolean().optional(),
    plate: plate.optional().describe('The plate that you saw; refused if it has changed since'),
  })
  .refine(({ status, licenceChecked }) => status !== 'approved' || licenceChecked !== false, {
    path: ['licenceChecked'],
    error: 'Check their licence and experience before approving.',
  });

const memberParam = z.object({ userId: z.uuid().toLowerCase() });

const START_MESSAGE = 'Give the start as YYYY-MM-DD, or as an ISO 8601 time with its zone.';

const newFares = payableRates.safeExtend({
  version: z.int().nullish(),
  effectiveAt: z
    .union([z.iso.datetime({ offset: true }), z.iso.date()], START_MESSAGE)
    .nullish()
    .describe('A later time, or a day in the co-op’s time zone; at once if absent'),
});

const rideSearch = z
  .object({
    receipt: z.preprocess(
      (typed) => typedNumber(String(typed)),
      z.number('Give the receipt’s number in digits.'),
    ),
    member: text({ what: 'a member’s name or number', max: MAX_SEARCH_LENGTH }),
    day: date('Give the day as YYYY-MM-DD.').describe('On which the ride ended, in the co-op'),
  })
  .partial();

const AMOUNT_MESSAGE = 'Give the amount as a whole number of minor units, above zero.';

const refund = z.strictObject({
  reason,
  amount: z.int32(AMOUNT_MESSAGE).positive(AMOUNT_MESSAGE).optional(),
  key: text({ what: 'the key', max: 100 })
    .optional()
    .describe('Your own name for this refund; a repeat with the same key is made once'),
});

const withReply = z.strictObject({
  reply: text({ what: 'the reply', min: 0, max: MAX_COMMENT_LENGTH })
    .nullish()
    .describe('Shown to whoever reported a problem'),
});

const onRide = (action, route) => ({
  method: 'post',
  path: `/rides/:id/${action}`,
  params: idParam,
  answer: wholeRide,
  ...route,
});

export const adminRoutes = [
  {
    method: 'get',
    path: '/drivers',
    summary: 'Your co-op’s members and applicants, with the decisions on each',
    query: page.extend({
      status: z.enum(['pending', ...DECISIONS]).optional(),
      q: text({ what: 'the search', min: 0, max: MAX_SEARCH_LENGTH })
        .optional()
        .describe('A name, member number, plate or contact'),
    }),
    answer: member.array(),
    handle: admin.members,
  },
  {
    method: 'get',
    path: '/drivers/:userId',
    summary: 'One member or applicant',
    params: memberParam,
    answer: member,
    handle: admin.member,
  },
  {
    method: 'put',
    path: '/drivers/:userId',
    summary:
      'Approve, reject, suspend or reinstate. While a change of vehicle waits, approving or rejecting decides on that',
    params: memberParam,
    body: decision,
    answer: member,
    handle: admin.decide,
  },
  {
    method: 'post',
    path: '/fares/preview',
    summary: 'Price sample trips at the present rates and at these',
    body: strictBesides(fareTable, payableRates),
    answer: farePreview,
    handle: admin.preview,
  },
  {
    method: 'put',
    path: '/fares',
    summary: 'Change the fare table; a stale version is refused',
    body: strictBesides(fareTable, newFares),
    answer: fareTable,
    handle: admin.setFares,
  },
  {
    method: 'delete',
    path: '/fares/:version',
    summary: 'Withdraw a fare table that has yet to take effect',
    params: z.object({ version: z.coerce.number().int().min(1).max(1e9) }),
    handle: admin.withdraw,
  },
  {
    method: 'get',
    path: '/rides',
    summary: 'Your co-op’s rides, those marked for review first',
    query: page.extend({ beforeMarked: z.stringbool().optional(), ...rideSearch.shape }),
    answer: wholeRide.array(),
    handle: admin.rides,
  },
  onRide('end', { summary: 'End a ride that is stuck', body: noFields, handle: admin.end }),
  onRide('reviewed', {
    summary: 'Close a review, and let the ride’s `finalFare` or fee stand as it is shown',
    body: withReply.extend({
      amount: z.int().min(0).optional().describe('The `amountUndecided` that you saw, even if 0'),
    }),
    handle: admin.reviewed,
  }),
  onRide('charge', {
    summary: 'Charge the ride’s `amountUndecided`, which you send back as `amount`',
    body: withReply.extend({ amount: z.int().positive() }),
    handle: admin.charge,
  }),
  onRide('waive', {
    summary: 'Waive the ride’s `amountUndecided`',
    body: withReply,
    handle: admin.waive,
  }),
  onRide('refund', {
    summary: 'Refund an amount; without one, refund all that was paid and write off the rest',
    body: refund,
    handle: admin.refund,
  }),
  onRide('write-off', {
    summary: 'Forgive what the rider still owes',
    body: z.strictObject({ reason }),
    handle: admin.writeOff,
  }),
  {
    method: 'get',
    path: '/flagged-ratings',
    summary: 'Ratings of two stars or less that wait, or with `handled` those that do not',
    query: page.extend({ handled: z.stringbool().optional() }),
    answer: flaggedRating.array(),
    handle: admin.flagged,
  },
  {
    method: 'post',
    path: '/flagged-ratings/:id/handled',
    summary: 'Mark a flagged rating as handled',
    params: idParam,
    body: z.object({ note: handlingNote }),
    answer: flaggedRating,
    handle: admin.handled,
  },
  {
    method: 'get',
    path: '/deletions',
    summary: 'Open deletion requests',
    query: page,
    answer: deletionRequest.array(),
    handle: admin.deletions,
  },
  {
    method: 'post',
    path: '/deletions/:id/done',
    summary: 'Delete the person’s data now',
    params: idParam,
    answer: deletionRequest,
    handle: admin.deletionDone,
  },
].map((route) => ({ ...route, path: `/admin${route.path}`, access: 'admin' }));
