import { randomBytes } from 'node:crypto';
import { fingerprint } from './secret.js';

const CODE_KEY = 'code-key';

/**
 * Hashes sign-in codes. Six digits are soon worked out from a hash whose key is known, so the key
 * must not be in a backup. It is SESSION_SECRET if the operator has set that. Otherwise each process
 * makes a key, keeps it in memory only, and tells the other processes. The key's name follows the hash.
 */
export function createCodeHashes({ settings, secret, realtime }) {
  const keys = new Map([['', secret]]);
  const ownName = settings.sessionSecret ? '' : `.${randomBytes(9).toString('base64url')}`;
  if (ownName) keys.set(ownName, randomBytes(32).toString('base64url'));
  realtime.fromPeers(CODE_KEY, (name, key) => keys.set(name, key));

  const hashWith = (name, parts) => fingerprint({ secret: keys.get(name) }, ...parts) + name;

  return {
    forNewCode(...parts) {
      // Told every time, since a process may have started or lost its connection meanwhile.
      if (ownName) realtime.toPeers(CODE_KEY, ownName, keys.get(ownName));
      return hashWith(ownName, parts);
    },
    /** Hashes a guess with the key of the `stored` hash. Null if a restart has lost that key. */
    forGuess(stored, ...parts) {
      const name = stored.match(/\..*/)?.[0] ?? '';
      return keys.has(name) ? hashWith(name, parts) : null;
    },
  };
}
