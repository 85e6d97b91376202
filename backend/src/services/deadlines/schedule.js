export const DEADLINE = Object.freeze({
  search: 'search',
  payment: 'payment',
  stuckPayment: 'stuck-payment',
  reversal: 'reversal',
  cardSetup: 'card-setup',
  abandonment: 'abandonment',
  carWatch: 'car-watch',
  undecided: 'undecided',
  accountNews: 'account-news',
  deletion: 'deletion',
  sweep: 'sweep',
});

/** Sets or moves a deadline. Call it in the transaction that makes it necessary. */
export function schedule(db, kind, subjectId, dueAt) {
  const timing = { dueAt: new Date(dueAt), claim: null, attempts: 0 };
  return db.deadline.upsert({
    where: { kind_subjectId: { kind, subjectId } },
    create: { kind, subjectId, ...timing },
    update: timing,
    select: { kind: true },
  });
}

export const unschedule = (db, kinds, subjectId) =>
  db.deadline.deleteMany({ where: { kind: { in: kinds }, subjectId } });
