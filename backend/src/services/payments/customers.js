// Which of the co-ops' processor accounts know a person, and under what reference.

const keyOf = ({ userId, coopId }) => ({ userId_coopId: { userId, coopId } });

export const customerAt = async (db, owner) =>
  (await db.processorCustomer.findUnique({ where: keyOf(owner) }))?.ref ?? undefined;

export const rememberCustomer = (db, { userId, coopId }, ref) =>
  db.processorCustomer.upsert({
    where: keyOf({ userId, coopId }),
    create: { userId, coopId, ref },
    update: { ref: ref ?? undefined },
  });
