/** The route by road, with the minutes that the co-op has learned to expect for it. */
export async function planRoute(ctx, coop, from, to, { underWay, ...options } = {}) {
  const map = await ctx.coops.mapOf(coop);
  const [route, estimate] = await Promise.all([
    map.route(from, to, options),
    ctx.estimators.of(coop),
  ]);
  return { ...route, minutes: estimate(route, { underWay }) };
}

export const nullIfNoRoute = (error) => (error.code === 'no_route' ? null : Promise.reject(error));
