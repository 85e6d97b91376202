import { MINUTE } from '../../../../common/rules.js';

const COOPS_LOCK = 7_201_002;
/** Counting the roads in a large area with a detailed border is slow. */
const PATIENCE = { timeout: 10 * MINUTE };

/** One change to the co-ops at a time, across processes, so that no two get overlapping areas. */
export const withCoopsLocked = (ctx, work) =>
  ctx.db.$transaction(async (tx) => {
    await tx.$executeRaw`SELECT pg_advisory_xact_lock(${COOPS_LOCK}::bigint)`;
    return work(tx);
  }, PATIENCE);

export const lockCoop = (tx, id) =>
  tx.$executeRaw`SELECT 1 FROM "Coop" WHERE id = ${id}::uuid FOR NO KEY UPDATE`;
