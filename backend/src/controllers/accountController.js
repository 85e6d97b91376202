import { renameUser } from '../services/accounts/users.js';
import { viewAccount, viewUser } from '../services/flows/account.js';
import * as access from '../services/flows/signIn.js';

export const sendCode = (ctx, { body, address }) => access.askForCode(ctx, body, address);

export const verify = (ctx, { body, address }) => access.signIn(ctx, body, address);

export const signOut = (ctx, { user, sessionId }) => access.signOut(ctx, user, sessionId);

export const show = (ctx, { user }) => viewAccount(ctx, user);

export async function rename(ctx, { user, body }) {
  await renameUser(ctx.db, user.id, body.name);
  return viewUser(ctx, user.id);
}
