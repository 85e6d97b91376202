import { createHmac, createSecretKey, randomBytes } from 'node:crypto';

async function storedSecret(db) {
  const data = { name: 'session', value: randomBytes(32).toString('base64url') };
  await db.secret.createMany({ data, skipDuplicates: true });
  return (await db.secret.findUniqueOrThrow({ where: { name: data.name } })).value;
}

export async function loadSecret({ settings, db }) {
  return createSecretKey(settings.sessionSecret ?? (await storedSecret(db)), 'utf8');
}

/** Lets codes, contacts and addresses be recognised again without being stored. */
export const fingerprint = ({ secret }, ...parts) =>
  createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
