import { endSessions } from '../accounts/sessions.js';
import { sendCode, verifyCode } from '../accounts/signIn.js';
import { drivesElsewhere } from '../dispatch/device.js';
import { viewUser } from './account.js';
import { takeOffline } from './availability.js';

export const askForCode = async (ctx, { contact }, address) =>
  sendCode(ctx, { contact, address, countries: await ctx.coops.countries() });

export async function signIn(ctx, { contact, code }, address) {
  const countries = await ctx.coops.countries();
  const { token, userId } = await verifyCode(ctx, { contact, code, address, countries });
  return { token, user: await viewUser(ctx, userId) };
}

export async function signOut(ctx, user, sessionId) {
  if (user.driver?.online && !(await drivesElsewhere(ctx, user.driver, sessionId))) {
    await takeOffline(ctx, user.id);
  }
  await endSessions(ctx, { id: sessionId });
}
