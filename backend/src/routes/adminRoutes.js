import { z } from 'zod';
import { MAX_COMMENT_LENGTH, plate, reason, text } from '../../../common/fields.js';
import * as admin from '../controllers/adminController.js';
import { payableRates } from '../services/fares/tables.js';
import { idParam, page } from './schemas.js';

const DECISIONS = ['approved', 'rejected', 'suspended'];

const decision = z
  .object({
    status: z.enum(DECISIONS, 'Choose approved, rejected or suspended.'),
    reason: text({ what: 'the reason', min: 0, max: MAX_COMMENT_LENGTH }).nullish(),
    licenceChecked: z.boolean().optional(),
    plate: plate.optional().describe('The plate that you saw; refused if it has changed since'),
  })
  .refine(({ status, licenceChecked }) => status !== 'approved' || licenceChecked !== false, {
    path: ['licenceChecked'],
    error: 'Check their licence and experience before approving.',
  });

const WEEK_MESSAGE = 'Give a day of the week as YYYY-MM-DD.';
const dayInWeek = z.iso.date(WEEK_MESSAGE).regex(/^2/, WEEK_MESSAGE);

const onRide = (action, route) => ({
  method: 'post',
  path: `/rides/:id/${action}`,
  params: idParam,
  ...route,
});

export const adminRoutes = [
  {
    method: 'get',
    path: '/drivers',
    summary: 'Your co-op’s members and applicants, with the decisions on each',
    query: page.extend({ status: z.enum(['pending', ...DECISIONS]).optional() }),
    handle: admin.members,
  },
  {
    method: 'put',
    path: '/drivers/:userId',
    summary: 'Approve, reject, suspend or reinstate; approving says that you checked the licence',
    params: z.object({ userId: z.uuid().toLowerCase() }),
    body: decision,
    handle: admin.decide,
  },
  {
    method: 'get',
    path: '/member-totals',
    summary: 'What each member took in a week, this one unless you name a day of another',
    query: z.object({ week: dayInWeek.optional() }),
    handle: admin.totals,
  },
  {
    method: 'post',
    path: '/fares/preview',
    summary: 'Price sample trips at the present rates and at these',
    body: payableRates,
    handle: admin.preview,
  },
  {
    method: 'put',
    path: '/fares',
    summary: 'Change the fare table; a stale version is refused',
    body: payableRates.safeExtend({ version: z.int().nullish() }),
    handle: admin.setFares,
  },
  {
    method: 'get',
    path: '/rides',
    summary: 'Your co-op’s rides, those marked for review first',
    query: page.extend({ beforeMarked: z.stringbool().optional() }),
    handle: admin.rides,
  },
  onRide('refund', {
    summary: 'Refund a ride in full, and forgive what is unpaid',
    body: z.object({ reason }),
    handle: admin.refund,
  }),
  onRide('end', { summary: 'End a ride that is stuck', handle: admin.end }),
  onRide('reviewed', { summary: 'Let a marked ride’s charges stand', handle: admin.reviewed }),
  {
    method: 'get',
    path: '/flagged-ratings',
    summary: 'Ratings of two stars or less',
    query: page,
    handle: admin.flagged,
  },
  {
    method: 'get',
    path: '/deletions',
    summary: 'Open deletion requests',
    query: page,
    handle: admin.deletions,
  },
  {
    method: 'post',
    path: '/deletions/:id/done',
    summary: 'Delete the person’s data now',
    params: idParam,
    handle: admin.deletionDone,
  },
].map((route) => ({ ...route, path: `/admin${route.path}`, access: 'admin' }));
