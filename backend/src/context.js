import { mkdir } from 'node:fs/promises';
import { createBackground } from './config/background.js';
import { createClock } from './config/clock.js';
import { openDatabase } from './config/database.js';
import { assertDiskHasRoom, createDiskWatch } from './config/diskSpace.js';
import { createLogger } from './config/logger.js';
import { createCodeHashes } from './services/accounts/codeHashes.js';
import { createCodeSenders } from './services/accounts/codeSenders.js';
import { loadSecret } from './services/accounts/secret.js';
import { createCoopDirectory } from './services/coops/directory.js';
import { createEstimators } from './services/fares/estimators.js';
import { offerWaitingRides } from './services/flows/waitingRides.js';
import { loadProcessor } from './services/payments/processor.js';
import { createTracker } from './services/tracking/tracker.js';
import { createRealtime } from './socket/realtime.js';

/** On a full disk the embedded database fails without saying why, and it may fill the disk itself. */
async function openDatabaseIfRoom(settings, log) {
  if (settings.databaseUrl || settings.inMemory) return openDatabase(settings, log);
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  await assertDiskHasRoom(settings.dataDir);
  return openDatabase(settings, log).catch(async (error) => {
    await assertDiskHasRoom(settings.dataDir);
    throw error;
  });
}

/**
 * Opens what the services share. Each service takes it as its first argument, `ctx`.
 * Tests and the demo pass their own clock, log, senders or processor.
 */
export async function openContext(settings, parts = {}) {
  const log = parts.log ?? createLogger(settings.logLevel);
  const database = await openDatabaseIfRoom(settings, log);
  const ctx = {
    settings,
    log,
    db: database.db,
    bareDb: database.bareDb,
    clock: parts.clock ?? createClock(),
    senders: parts.senders ?? createCodeSenders(settings),
    demo: parts.demo ?? null,
    background: createBackground(log),
    realtime: createRealtime(),
    async close() {
      await ctx.background.idle();
      await ctx.coops.close();
      await database.close();
    },
  };
  ctx.disk = createDiskWatch(ctx);
  ctx.coops = createCoopDirectory(ctx);
  ctx.estimators = createEstimators(ctx);
  ctx.tracker = createTracker(ctx, {
    onIdleMoved: () => ctx.background.run('waiting rides', () => offerWaitingRides(ctx)),
  });
  try {
    ctx.secret = await loadSecret(ctx);
    ctx.codeHashes = createCodeHashes(ctx);
    ctx.processor = parts.processor ?? (await loadProcessor(ctx));
  } catch (error) {
    await ctx.close();
    throw error;
  }
  return ctx;
}
