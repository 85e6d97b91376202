import { notFound } from '../refusal.js';
import { briefCoop } from '../services/coops/directory.js';
import { fareTablesOf, workedExample } from '../services/fares/tables.js';

export async function list(ctx, { query: { limit, before } }) {
  const coops = await ctx.coops.all();
  const from = coops.findIndex(({ id }) => id === before) + 1;
  if (before && from === 0) throw notFound('co-op');
  return coops.slice(from).slice(0, limit).map(briefCoop);
}

export async function show(ctx, { params }) {
  // Reading them all first brings the area up to date.
  await ctx.coops.all();
  const coop = await ctx.coops.get(params.id);
  const { history, coming } = await fareTablesOf(ctx.db, coop.id, ctx.clock.now());
  return {
    ...briefCoop(coop),
    areaPolygon: coop.areaPolygon,
    fareTable: history[0],
    fareHistory: history,
    comingFares: coming,
    example: workedExample(history[0]),
  };
}
