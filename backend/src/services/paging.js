/** Prisma arguments for one page, newest first. */
export const newestFirst = (where, { limit, before }, key = 'id') => ({
  where: before ? { ...where, [key]: { lt: before } } : where,
  orderBy: { [key]: 'desc' },
  take: limit,
});
