import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

// Valhalla rejects a partial configuration, and its own generator needs Python.
const defaults = JSON.parse(readFileSync(new URL('valhalla.json', import.meta.url), 'utf8'));

// See timezone.sql.
const timezone = fileURLToPath(new URL('timezone.sqlite', import.meta.url));

/** Made on each use and never stored, so that a map's folder can be moved. */
export const valhallaConfig = (folder) => ({
  ...defaults,
  mjolnir: { ...defaults.mjolnir, timezone, tile_dir: path.resolve(folder, 'graph') },
});
