import { briefCoop } from '../services/coops/directory.js';
import { fareHistory, workedExample } from '../services/fares/tables.js';

export const list = async (ctx) => (await ctx.coops.all()).map(briefCoop);

export async function show(ctx, { params }) {
  // Reading them all first brings the area up to date.
  await ctx.coops.all();
  const coop = await ctx.coops.get(params.id);
  const history = await fareHistory(ctx.db, coop.id);
  return {
    ...briefCoop(coop),
    areaPolygon: coop.areaPolygon,
    fareTable: history[0],
    fareHistory: history,
    example: workedExample(history[0]),
  };
}
