import { showEarnings } from '../services/members/earnings.js';
import { applyToDrive } from '../services/members/membership.js';

export const apply = (ctx, { user, body }) => applyToDrive(ctx, user, body);

export const earnings = (ctx, { user, query }) => showEarnings(ctx, user.driver, query);
