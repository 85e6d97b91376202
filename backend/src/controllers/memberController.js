import { applyToDrive } from '../services/flows/membership.js';

export const apply = (ctx, { user, body }) => applyToDrive(ctx, user, body);
