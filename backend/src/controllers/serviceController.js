import { diskFull } from '../config/diskSpace.js';

export async function health(ctx, input, res) {
  if (await ctx.disk.isFull()) throw diskFull();
  try {
    await ctx.db.$queryRaw`SELECT 1`;
    return { status: 'ok' };
  } catch {
    res.status(503);
    return { code: 'no_database', message: 'The database is not answering.' };
  }
}

export const config = async ({ senders, settings, demo }) => ({
  signIn: { email: Boolean(senders.email), phone: Boolean(senders.phone) },
  testCards: settings.paymentProcessor === 'fake',
  demo,
});
