import { showEarnings } from '../services/books/earnings.js';
import { applyToDrive } from '../services/flows/membership.js';

export const apply = (ctx, { user, body }) => applyToDrive(ctx, user, body);

export const earnings = (ctx, { user, query }) => showEarnings(ctx, user.driver, query);
