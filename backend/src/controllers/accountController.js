import * as signIn from '../services/accounts/signIn.js';
import { renameUser, viewUser } from '../services/accounts/users.js';

export const sendCode = (ctx, { body, address }) => signIn.sendCode(ctx, body.contact, address);

export const verify = (ctx, { body, address }) => signIn.verifyCode(ctx, body, address);

export const signOut = (ctx, { user, sessionId }) => signIn.signOut(ctx, user, sessionId);

export const show = (ctx, { user }) => viewUser(ctx, user.id);

export const rename = (ctx, { user, body }) => renameUser(ctx, user.id, body.name);
